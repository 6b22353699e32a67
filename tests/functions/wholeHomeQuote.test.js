import { applyBoxCount } from '../../domain/quotes/negotiation.js';
import { callFunction, findDocument, seedDocuments, seedQuote } from '../helpers/backend.js';
import { buildProduct, buildQuoteLine } from '../helpers/builders.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

const ROOM = {
  id: 'room-1',
  name: 'Bathroom',
  unit: 'm2',
  length: { value: '4', inches: '0' },
  width: { value: '2.5', inches: '0' },
  height: { value: '3', inches: '0' },
  openings: [],
  count: 2,
};
const EXTRA = { id: 'extra-1', name: 'Tile adhesive', quantity: '5', unit: 'bags', rate: '420.00' };
const FLOOR_FIELDS = { roomId: 'room-1', roomName: 'Bathroom', surface: { kind: 'floor' } };
let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
  await seedDocuments('Product', [buildProduct({ id: 'product-2', brand: 'Stonara' })]);
});

function seedRoomQuote({ mainLine, alternative, ...overrides } = {}) {
  const lines = [
    buildQuoteLine({
      ...FLOOR_FIELDS,
      discountPct: '10',
      netRate: { amount: '625.00', unit: 'm2' },
      ...mainLine,
    }),
    buildQuoteLine({
      ...FLOOR_FIELDS,
      id: 'line-2',
      productId: 'product-2',
      alternativeToLineId: 'line-1',
      ...alternative,
    }),
  ];
  return seedQuote({ lines, rooms: [ROOM], extras: [EXTRA], note: 'Deliver to the lift.', ...overrides });
}

function callWithQuote(functionName) {
  return callFunction(functionName, { quoteId: 'quote-1', expectedVersion: 1 }, owner);
}

test('sends a quote with a room, a net rate, an alternative and an extra', async () => {
  await seedRoomQuote();

  expect((await callWithQuote('sendQuote')).quote).toMatchObject({
    status: 'sent',
    amountPayable: '16500.00',
  });
});

test('sends a line that was entered in boxes', async () => {
  await seedQuote({ lines: [buildQuoteLine(applyBoxCount({ boxCoverageM2: '1.44' }, 12))] });

  expect((await callWithQuote('sendQuote')).quote).toMatchObject({ status: 'sent', total: '12000.00' });
});

test.each([
  ['has amountPayable 1.00', { amountPayable: '1.00' }],
  ['has areaM2 20, expected 400', { rooms: [{ ...ROOM, count: 40 }] }],
  ['invalid rooms[1]', { rooms: [ROOM, null] }],
  ['duplicate IDs in rooms', { rooms: [ROOM, ROOM] }],
  ['unknown roomId room-1', { rooms: [] }],
  ['has roomName Kitchen', { mainLine: { roomName: 'Kitchen' } }],
  ['invalid surface', { mainLine: { surface: { kind: 'wall', bottom: ROOM.width, top: ROOM.length } } }],
  ['invalid extras[0]', { extras: [{ ...EXTRA, rate: '-420.00' }] }],
  ['invalid extras[0]', { extras: [{ ...EXTRA, quantity: 5 }] }],
  ['is not netRate 625.00', { mainLine: { discountPct: '0' } }],
  ['has areaM2 20, expected 23.04', { mainLine: { enteredBoxes: 16 } }],
  ['has no main line line-2', { mainLine: { alternativeToLineId: 'line-2' } }],
  ['has areaM2 5, expected 20', { alternative: { surface: null, areaM2: '5' } }],
  ['has the issues tax', { isRoundOffEnabled: true }],
])('rejects a direct write: %s', async (expectedMessage, overrides) => {
  await seedRoomQuote(overrides);

  await expect(callWithQuote('sendQuote')).rejects.toMatchObject({
    code: 'failed-precondition',
    message: expect.stringContaining(expectedMessage),
  });
});

test('the order has the rooms, extras and note, and counts only the main lines as revenue', async () => {
  await seedRoomQuote({ status: 'approved', number: 'Q-2627-0001' });

  const { orderId } = await callWithQuote('convertQuote');

  const order = await findDocument(`Order/${orderId}`);
  expect(order).toMatchObject({
    lines: [{ id: 'line-1' }],
    alternatives: [{ id: 'line-2' }],
    rooms: [ROOM],
    extras: [EXTRA],
    note: 'Deliver to the lift.',
    total: '14400.00',
    amountPayable: '16500.00',
  });
  expect(order.brandTotals).toEqual({ Aurelia: '14400.00' });
});
