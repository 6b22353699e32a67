import sharp from 'sharp';
import { renderCrops } from '../../../../functions/search/matching/photoCrops.js';

// A white strip of constant width on a floor seen at 40° from the vertical.
const FLOOR_SVG = `<svg width="512" height="512">
  <rect width="512" height="512"/><polygon points="196,0 316,0 396,512 116,512" fill="white"/>
</svg>`;

test('the floor crop makes converging edges parallel', async () => {
  const crops = await renderCrops(await sharp(Buffer.from(FLOOR_SVG)).png().toBuffer());
  const { data, info } = await sharp(crops.at(-1).imageBuffer)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [topWidthPx, bottomWidthPx] = [data.subarray(0, info.width), data.subarray(-info.width)].map(
    (row) => row.filter((level) => level > 127).length,
  );

  expect(topWidthPx / bottomWidthPx).toBeCloseTo(1, 1);
});
