import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { buildProductImagePath } from '../../domain/media/mediaPaths.js';
import { callFunction, mediaStore, seedDocuments } from '../helpers/backend.js';
import { buildPriceList, buildProduct } from '../helpers/builders.js';
import { createImage, getImageProperties } from '../helpers/images.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

const FLOOR = {
  productId: 'product-1',
  layout: 'straight',
  isTurned: false,
  jointWidthMm: 2,
  jointColour: 'grey',
};
const DESIGN = { sceneId: 'livingRoom', surfaces: { floor: FLOOR } };
let owner;

/** Gives product-1 one image of color, and returns its URL, which is new to the worker's texture cache. */
async function seedFace(color, { isFace = true } = {}) {
  const bytes = await createImage({ color });
  const url = buildProductImagePath('product-1', randomBytes(8).toString('hex'));
  await mediaStore.put({ bytes, contentType: 'image/jpeg' }, url);
  await seedDocuments('Product', [buildProduct({ imageUrls: [url], nonFaceImageUrls: isFace ? [] : [url] })]);
  return url;
}

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
  await seedFace('red');
});

describe('renderRoom', () => {
  function requestRoom(overrides) {
    return callFunction('renderRoom', { design: DESIGN, sizePx: 720, ...overrides }, owner);
  }

  async function getDominantChannel({ imageBase64 }) {
    const { channels } = await sharp(Buffer.from(imageBase64, 'base64')).stats();
    const means = channels.map(({ mean }) => mean);
    return ['red', 'green', 'blue'][means.indexOf(Math.max(...means))];
  }

  test('returns a JPEG of sizePx in the response', async () => {
    const bytes = Buffer.from((await requestRoom()).imageBase64, 'base64');

    expect(await getImageProperties({ bytes })).toEqual({ format: 'jpeg', width: 720, height: 720 });
  });

  test('shows a replaced image at once', async () => {
    const firstRoom = await requestRoom();
    await seedFace('blue');

    const secondRoom = await requestRoom();

    expect(await getDominantChannel(firstRoom)).toBe('red');
    expect(await getDominantChannel(secondRoom)).toBe('blue');
  });

  test('renders a cached tile without the media store', async () => {
    const firstRoom = await requestRoom();
    await mediaStore.setFault({ isFailing: true });

    expect(await requestRoom()).toEqual(firstRoom);
  });

  test('does not cache a failure of the media store', async () => {
    await seedFace('#00c000');
    await mediaStore.setFault({ isFailing: true });
    await expect(requestRoom()).rejects.toMatchObject({ code: 'unavailable' });
    await mediaStore.setFault({});

    expect(await getDominantChannel(await requestRoom())).toBe('green');
  });

  test('leaves the surface plain and names a product whose only image is not a face', async () => {
    await seedFace('red', { isFace: false });
    const { imageBase64 } = await requestRoom({ design: { ...DESIGN, surfaces: {} } });

    expect(await requestRoom()).toEqual({ imageBase64, missingImageProductIds: ['product-1'] });
  });

  test('names a product whose image file is missing', async () => {
    await mediaStore.remove(await seedFace('#123456'));

    expect((await requestRoom()).missingImageProductIds).toEqual(['product-1']);
  });

  test.each([
    [{ sizePx: 20_000 }, 'invalid-argument'],
    [{ design: { ...DESIGN, sceneId: '../bathroom' } }, 'invalid-argument'],
    [{ design: { ...DESIGN, surfaces: { floor: { ...FLOOR, productId: '__missing__' } } } }, 'not-found'],
  ])('rejects %j as %s', async (overrides, code) => {
    await expect(requestRoom(overrides)).rejects.toMatchObject({ code });
  });
});

describe('exportRoomImage', () => {
  function requestExport(overrides) {
    return callFunction(
      'exportRoomImage',
      { designs: [DESIGN], priceListId: null, areaUnit: 'm2', ...overrides },
      owner,
    );
  }

  test.each([
    [1, 'Living room Statuario Gold.jpg', 1080],
    [3, 'Living room comparison.jpg', 2176],
  ])('stores %i designs as %s', async (designCount, expectedName, width) => {
    const { url, fileName } = await requestExport({ designs: Array(designCount).fill(DESIGN) });

    expect(fileName).toBe(expectedName);
    expect(await getImageProperties(await mediaStore.get(url))).toMatchObject({ format: 'jpeg', width });
  });

  test('stores an image with prices apart from one without', async () => {
    await seedDocuments('PriceList', [buildPriceList()]);
    const unpricedExport = await requestExport();

    const pricedExport = await requestExport({ priceListId: 'price-list-1' });

    const files = await Promise.all([unpricedExport, pricedExport].map(({ url }) => mediaStore.get(url)));
    expect(files[0].bytes.equals(files[1].bytes)).toBe(false);
  });

  test('rejects a price list that is not assigned to the caller', async () => {
    await seedDocuments('PriceList', [buildPriceList({ id: 'dealer' })]);

    await expect(requestExport({ priceListId: 'dealer' })).rejects.toThrow('is not assigned');
  });

  test.each([0, 4])('rejects %i designs', async (designCount) => {
    await expect(requestExport({ designs: Array(designCount).fill(DESIGN) })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('rejects a tile with no image', async () => {
    await seedDocuments('Product', [buildProduct()]);

    await expect(requestExport()).rejects.toMatchObject({
      details: { userMessage: 'Statuario Gold has no image. Choose another tile before you share.' },
    });
  });
});
