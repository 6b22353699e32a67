import { calculateRoomArea } from '../../domain/quotes/roomMeasurement.js';
import { buildSurfacesSchema } from '../../domain/quotes/measurementSchemas.js';

function buildSurface(overrides) {
  return {
    kind: 'floor',
    length: '4',
    lengthInches: '0',
    width: '3',
    widthInches: '0',
    count: '1',
    ...overrides,
  };
}

test('multiplies a surface by its count', () => {
  expect(calculateRoomArea([buildSurface({ kind: 'wall', width: '2.4', count: '2' })], 'm2')).toBe('19.2');
});

test('subtracts an opening', () => {
  const surfaces = [buildSurface(), buildSurface({ kind: 'opening', length: '0.9', width: '2.1' })];

  expect(calculateRoomArea(surfaces, 'm2')).toBe('10.11');
});

test('reads inches as twelfths of a foot', () => {
  const surface = buildSurface({ length: '12', lengthInches: '4', width: '10', widthInches: '6' });

  expect(calculateRoomArea([surface], 'sqft')).toBe('129.5');
});

test.each([
  ['no surface', [], 'Area must be more than 0'],
  ['only an opening', [buildSurface({ kind: 'opening' })], 'Doors and windows are larger than the surfaces'],
  ['an empty side', [buildSurface({ width: '' })], 'Required'],
  ['millimetres typed as metres', [buildSurface({ length: '4000', width: '3000' })], 'The limit is'],
])('rejects %s', (description, surfaces, expectedMessage) => {
  const schema = buildSurfacesSchema({ unit: 'm2', locale: 'en-IN' });

  expect(() => schema.validateSync(surfaces)).toThrow(expectedMessage);
});
