import { listPoolingOffers, poolLines, splitPooledLine } from '../../domain/quotes/pooling.js';
import {
  duplicateRoom,
  listRoomLines,
  multiplyRooms,
  removeRoom,
  upsertRoom,
  validateRoomLimits,
} from '../../domain/quotes/roomEdits.js';
import { buildDimension, buildMeasuredRoom, buildRoomDraft } from '../helpers/rooms.js';

// With 10% waste the floors need 9.4 and 7.1 boxes of 1.44 m².
const ROOMS = [
  buildMeasuredRoom({ name: 'Bedroom', size: [12, 11] }),
  buildMeasuredRoom({ id: 'room-2', name: 'Study', size: [10, 10] }),
];
const DRAFT = buildRoomDraft(ROOMS, [{}, { roomId: 'room-2' }]);
const ALTERNATIVE_DRAFT = buildRoomDraft(ROOMS, [
  {},
  { roomId: 'room-2' },
  { productId: 'product-2', alternativeToLineId: 'line-1' },
]);
const POOLED_DRAFT = poolLines(DRAFT, ['line-1', 'line-2']);

const listAreas = ({ lines }) => lines.map(({ measurement }) => measurement.area);

function editRoom(draft, room, changes) {
  return upsertRoom(draft, { room: { ...room, ...changes }, lines: listRoomLines(draft, room.id) });
}

describe('changing a dimension', () => {
  const changes = { length: buildDimension(20) };

  test('updates the room’s line and its alternative', () => {
    expect(listAreas(editRoom(ALTERNATIVE_DRAFT, ROOMS[0], changes))).toEqual(['220', '220', '100']);
  });

  test('keeps the identity of another room’s line', () => {
    expect(editRoom(DRAFT, ROOMS[0], changes).lines[1]).toBe(DRAFT.lines[1]);
  });

  test('updates a pooled line', () => {
    expect(editRoom(POOLED_DRAFT, ROOMS[1], changes).lines).toMatchObject([
      { id: 'line-1', measurement: { area: '332' } },
    ]);
  });
});

test('a room in another unit leaves its pool', () => {
  const { lines } = editRoom(POOLED_DRAFT, ROOMS[1], { unit: 'm2' });

  expect(lines).toMatchObject([{ roomName: 'Bedroom' }, { roomName: 'Study', areaM2: '100' }]);
  expect(lines[1]).not.toHaveProperty('poolId');
});

test('removing a room takes its area out of a pooled line', () => {
  expect(removeRoom(POOLED_DRAFT, 'room-1').lines).toMatchObject([
    { roomId: 'room-2', measurement: { area: '100' } },
  ]);
});

test('a duplicated room has its own name, line and alternative', () => {
  const { rooms, lines } = duplicateRoom(ALTERNATIVE_DRAFT, 'room-1');

  const [mainLine, alternative] = lines.filter(({ roomId }) => roomId === rooms[1].id);
  expect(alternative).toMatchObject({ roomName: 'Bedroom 2', alternativeToLineId: mainLine.id });
});

test('multiplying the rooms multiplies each area', () => {
  expect(listAreas(multiplyRooms(DRAFT, 40))).toEqual(['5280', '4000']);
});

test.each([
  [40, null],
  [9000, 'A line can cover up to 1,00,000 m².'],
  [10_000, 'A room can be counted up to 9,999 times.'],
])('validates the limits after multiplying by %i', (factor, expected) => {
  expect(validateRoomLimits(multiplyRooms(DRAFT, factor), 'en-IN')).toBe(expected);
});

describe('pooling', () => {
  test('is offered when it saves a box', () => {
    expect(listPoolingOffers(DRAFT)).toEqual([
      {
        productId: 'product-1',
        lineIds: ['line-1', 'line-2'],
        roomCount: 2,
        savedBoxCount: 1,
        savedAmount: '1000.00',
      },
    ]);
  });

  test.each([
    ['different discounts', buildRoomDraft(ROOMS, [{}, { roomId: 'room-2', discountPct: '5' }])],
    ['different tiles', buildRoomDraft(ROOMS, [{}, { roomId: 'room-2', productId: 'product-2' }])],
    ['no saving', buildRoomDraft(ROOMS, [{ wastePct: '5' }, { roomId: 'room-2', wastePct: '5' }])],
    ['an alternative', ALTERNATIVE_DRAFT],
    ['one pooled line', POOLED_DRAFT],
  ])('is not offered with %s', (description, draft) => {
    expect(listPoolingOffers(draft)).toEqual([]);
  });

  test('is reversed by splitting the line', () => {
    expect(listAreas(splitPooledLine(POOLED_DRAFT, 'line-1'))).toEqual(['132', '100']);
  });
});
