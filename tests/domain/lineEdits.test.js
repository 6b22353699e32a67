import {
  duplicateLine,
  moveLine,
  moveLineToGroup,
  removeLine,
  replaceLine,
} from '../../domain/quotes/lineEdits.js';
import { multiplyDraft } from '../../domain/quotes/multiplyDraft.js';
import { applyBoxCount } from '../../domain/quotes/negotiation.js';
import { buildQuoteLine } from '../helpers/builders.js';
import { buildBand, buildMeasuredRoom, buildRoomDraft } from '../helpers/rooms.js';

const BATHROOM = buildMeasuredRoom({ count: 2 });
const KITCHEN = buildMeasuredRoom({ id: 'room-2', name: 'Kitchen', size: [11, 8] });
const DRAFT = buildRoomDraft(
  [BATHROOM, KITCHEN],
  [{}, { alternativeToLineId: 'line-1' }, { surface: buildBand(0, 3) }, { roomId: 'room-2' }],
);

const listIds = (items) => items.map(({ id }) => id);

test('an alternative follows the area of its main line', () => {
  const draft = {
    rooms: [],
    lines: [buildQuoteLine(), buildQuoteLine({ id: 'line-2', alternativeToLineId: 'line-1' })],
  };

  expect(replaceLine(draft, buildQuoteLine({ areaM2: '30' })).lines[1].areaM2).toBe('30');
});

test('removing the last line of a room removes the room', () => {
  expect(listIds(removeLine(DRAFT, 'line-4').rooms)).toEqual(['room-1']);
});

test('a line moves with its alternative', () => {
  expect(listIds(moveLine(DRAFT, 'line-1', 1).lines)).toEqual(['line-3', 'line-1', 'line-2', 'line-4']);
});

test('a line that moves to another room keeps its area', () => {
  const { lines } = moveLineToGroup(DRAFT, DRAFT.lines[0], { room: KITCHEN, name: 'Kitchen' });

  expect(lines[0]).toMatchObject({ roomId: 'room-2', roomName: 'Kitchen', measurement: { area: '80' } });
});

test('a duplicated floor is another area of the same size, with its own alternative', () => {
  const [, , copy, copiedAlternative] = duplicateLine(DRAFT, DRAFT.lines[0]).lines;

  expect(copy).toMatchObject({ surface: { kind: 'other', area: '40' }, measurement: { area: '80' } });
  expect(copiedAlternative.alternativeToLineId).toBe(copy.id);
});

test('multiplying a draft scales rooms, typed areas, box counts and extras', () => {
  const lines = [
    DRAFT.lines[0],
    buildQuoteLine({ id: 'typed' }),
    applyBoxCount(buildQuoteLine({ id: 'boxed' }), 3),
  ];

  expect(multiplyDraft({ rooms: [BATHROOM], lines, extras: [{ quantity: '2.5' }] }, 40)).toMatchObject({
    rooms: [{ count: 80 }],
    lines: [{ measurement: { area: '3200' } }, { areaM2: '800' }, { enteredBoxes: 120, areaM2: '172.8' }],
    extras: [{ quantity: '100' }],
  });
});
