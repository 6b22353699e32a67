import { buildDefaultDesign, changeScene, placeTile, roomDesignSchema } from '../../domain/rooms/designs.js';
import { buildSharedTexts } from '../../domain/rooms/sharedTexts.js';
import { buildCompanySettings, buildPriceList, buildProduct } from '../helpers/builders.js';

const SURFACE = {
  productId: 'product-1',
  layout: 'herringbone',
  isTurned: true,
  jointWidthMm: 5,
  jointColour: 'grey',
};
const OTHER_SURFACE = { ...SURFACE, productId: 'product-2' };
const DESIGN = { sceneId: 'bathroom', surfaces: { floor: SURFACE } };

test.each([
  ['Polished', { w: 600, h: 1200 }, 'livingRoom', { floor: { layout: 'straight' } }],
  ['High gloss', { w: 1200, h: 1200 }, 'livingRoom', { floor: { layout: 'straight' } }],
  ['Matt', { w: 200, h: 1200 }, 'livingRoom', { floor: { layout: 'thirdOffset' } }],
  ['Glossy', { w: 300, h: 450 }, 'bathroom', { feature: { layout: 'straight' } }],
  ['Matt', { w: 300, h: 300 }, 'kitchen', { floor: { layout: 'straight' } }],
  ['Anti-skid', { w: 600, h: 600 }, 'terrace', { floor: { layout: 'straight' } }],
])('first shows a %s tile of %j in the %s', (finish, sizeMm, sceneId, surfaces) => {
  const design = buildDefaultDesign(buildProduct({ finish, sizeMm }));

  expect(design).toMatchObject({ sceneId, surfaces });
  expect(roomDesignSchema.isValidSync(design)).toBe(true);
});

test('a new tile keeps the layout and the joint', () => {
  expect(placeTile(DESIGN, 'floor', buildProduct({ id: 'product-2' })).surfaces.floor).toEqual(OTHER_SURFACE);
});

test('a square tile replaces herringbone with a straight layout', () => {
  const product = buildProduct({ sizeMm: { w: 600, h: 600 } });

  expect(placeTile(DESIGN, 'floor', product).surfaces.floor).toEqual({ ...SURFACE, layout: 'straight' });
});

test.each([
  [{ floor: SURFACE }, { floor: SURFACE }],
  [{ walls: SURFACE }, { wall: SURFACE }],
  [{ walls: SURFACE, feature: OTHER_SURFACE }, { wall: OTHER_SURFACE }],
])('moves the tiles of a bathroom to the living room (%#)', (surfaces, expectedSurfaces) => {
  expect(changeScene({ ...DESIGN, surfaces }, 'livingRoom')).toEqual({
    sceneId: 'livingRoom',
    surfaces: expectedSurfaces,
  });
});

test.each([DESIGN, { ...DESIGN, surfaces: {} }])('accepts the design %j', (design) => {
  expect(roomDesignSchema.isValidSync(design)).toBe(true);
});

test.each([
  null,
  'bathroom',
  { sceneId: 'bathroom' },
  { sceneId: 'constructor', surfaces: {} },
  { ...DESIGN, sizePx: 1 },
  { ...DESIGN, surfaces: { ceiling: SURFACE } },
  { ...DESIGN, surfaces: { floor: null } },
])('rejects the design %j', (design) => {
  expect(roomDesignSchema.isValidSync(design)).toBe(false);
});

test.each([
  { productId: 'a/b' },
  { layout: 'random' },
  { isTurned: 'true' },
  { jointWidthMm: -1 },
  { jointWidthMm: '2' },
  { jointColour: '#000' },
  { scale: 2 },
])('rejects a surface with %j', (overrides) => {
  expect(roomDesignSchema.isValidSync({ ...DESIGN, surfaces: { floor: { ...SURFACE, ...overrides } } })).toBe(
    false,
  );
});

describe('the texts of a shared image', () => {
  const products = [buildProduct(), buildProduct({ id: 'product-2', name: 'Metro Navy' })];
  const records = {
    company: buildCompanySettings(),
    productsById: new Map(products.map((product) => [product.id, product])),
    priceList: null,
    areaUnit: 'sqft',
  };

  test('name the company and the tile, say that it is an illustration, and have no rate', () => {
    expect(buildSharedTexts([DESIGN], records)).toEqual({
      companyName: 'Stone & Tile Company',
      title: 'Bathroom',
      captionLists: [
        [{ name: 'Statuario Gold', detail: 'Floor · 600 × 1200 mm · Polished · Herringbone', rate: '' }],
      ],
      notice: expect.stringContaining('illustration'),
    });
  });

  test('have rates when a price list is chosen', () => {
    const design = { ...DESIGN, surfaces: { floor: SURFACE, walls: OTHER_SURFACE } };

    const { captionLists } = buildSharedTexts([design], { ...records, priceList: buildPriceList() });

    expect(captionLists).toMatchObject([[{ rate: '₹64.52 / sq ft' }, { rate: 'Price on request' }]]);
  });

  test('name the compared tile first', () => {
    const designs = [SURFACE, OTHER_SURFACE].map((walls) => ({
      ...DESIGN,
      surfaces: { floor: SURFACE, walls },
    }));

    expect(buildSharedTexts(designs, records).captionLists[1]).toMatchObject([
      { name: 'Metro Navy' },
      { name: 'Statuario Gold' },
    ]);
  });
});
