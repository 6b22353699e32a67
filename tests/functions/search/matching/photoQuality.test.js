import sharp from 'sharp';
import { findPhotoIssue } from '../../../../functions/search/matching/photoQuality.js';
import { getTileImage } from '../../searchFixtures.js';

test.each([
  ['unchanged', (image) => image, null],
  ['slightly soft', (image) => image.blur(1.5), null],
  ['pale and faint', (image) => image.linear(0.15, 200), null],
  ['underexposed', (image) => image.linear(0.08), 'dark'],
  ['overexposed', (image) => image.linear(1, 255), 'blank'],
  ['out of focus', (image) => image.blur(8), 'blurred'],
])('classifies a photo that is %s', async (_, editImage, expectedIssue) => {
  const photo = await editImage(sharp(await getTileImage('terrazzo')))
    .jpeg()
    .toBuffer();

  expect(await findPhotoIssue(photo)).toBe(expectedIssue);
});

test('accepts a bold pattern with soft edges', async () => {
  const checkerboard = Uint8Array.from({ length: 49 }, (_, index) => (index % 2) * 255);
  const photo = await sharp(checkerboard, { raw: { width: 7, height: 7, channels: 1 } })
    .resize(512, 512, { kernel: 'nearest' })
    .blur(5)
    .jpeg()
    .toBuffer();

  expect(await findPhotoIssue(photo)).toBeNull();
});
