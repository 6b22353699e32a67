import { applyRoomDesign } from '../../domain/quotes/roomDesigns.js';
import { poolLines } from '../../domain/quotes/pooling.js';
import { listRoomLines, upsertRoom } from '../../domain/quotes/roomEdits.js';
import { buildPriceList, buildProduct } from '../helpers/builders.js';
import { buildMeasuredRoom, buildRoomDraft } from '../helpers/rooms.js';

const CATALOGUE = {
  productsById: new Map(['product-1', 'product-2', 'unpriced'].map((id) => [id, buildProduct({ id })])),
  priceList: buildPriceList({ prices: { 'product-1': '1000.00', 'product-2': '500.00' } }),
};

function buildBathroomDesign(productIdsBySurfaceId) {
  const entries = Object.entries(productIdsBySurfaceId).map(([id, productId]) => [
    id,
    { productId, layout: 'straight' },
  ]);
  return { sceneId: 'bathroom', surfaces: Object.fromEntries(entries) };
}

test('a new room gets a floor, full-height walls, and another area for the feature wall', () => {
  const design = buildBathroomDesign({ floor: 'product-1', walls: 'product-1', feature: 'product-2' });

  expect(applyRoomDesign([], design, CATALOGUE).lines.map(({ surface }) => surface)).toMatchObject([
    { kind: 'floor' },
    { kind: 'wall', top: null },
    { kind: 'other' },
  ]);
});

test('omits a tile without a price', () => {
  expect(applyRoomDesign([], buildBathroomDesign({ floor: 'unpriced' }), CATALOGUE)).toMatchObject({
    lines: [],
    omittedProducts: [{ id: 'unpriced' }],
  });
});

test('changing a pooled floor leaves the other room’s tile unchanged', () => {
  const rooms = [buildMeasuredRoom(), buildMeasuredRoom({ id: 'room-2', name: 'Pantry' })];
  const draft = poolLines(buildRoomDraft(rooms, [{}, { roomId: 'room-2' }]), ['line-1', 'line-2']);

  const { lines } = applyRoomDesign(
    listRoomLines(draft, 'room-1'),
    buildBathroomDesign({ floor: 'product-2' }),
    CATALOGUE,
  );

  expect(upsertRoom(draft, { room: rooms[0], lines }).lines).toMatchObject([
    { roomId: 'room-1', productId: 'product-2' },
    { roomId: 'room-2', productId: 'product-1' },
  ]);
});
