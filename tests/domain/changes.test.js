import { classifySaveFailure, pickChanges, rebaseChanges } from '../../domain/common/changes.js';

const seenRecord = { name: 'Asha', regions: ['West'] };

test('pickChanges compares values deeply', () => {
  expect(pickChanges(seenRecord, { name: 'Ravi', regions: ['West'] })).toEqual({ name: 'Ravi' });
});

test('pickChanges keeps every value of a new record', () => {
  expect(pickChanges(null, { name: 'Ravi', phone: null })).toEqual({ name: 'Ravi', phone: null });
});

test.each([
  ['another field', { regions: [] }, []],
  ['the same field to the same value', { name: 'Ravi' }, []],
  ['the same field to another value', { name: 'Meera' }, ['name']],
])('rebaseChanges over a change of %s', (description, otherChanges, expectedNames) => {
  const storedRecord = { ...seenRecord, ...otherChanges };

  expect(rebaseChanges({ name: 'Ravi' }, { seenRecord, storedRecord }).conflictingNames).toEqual(
    expectedNames,
  );
});

test('rebaseChanges applies a merge function to a field that both sides changed', () => {
  const mergeFunctions = { regions: ({ ownValue, storedValue }) => [...storedValue, ...ownValue] };
  const storedRecord = { ...seenRecord, regions: ['North'] };

  expect(rebaseChanges({ regions: ['South'] }, { seenRecord, storedRecord, mergeFunctions })).toEqual({
    rebasedChanges: { regions: ['North', 'South'] },
    conflictingNames: [],
  });
});

test.each([
  [null, null, 'unchanged'],
  [null, { version: 1 }, 'changed'],
  [{ version: 1 }, { version: 1 }, 'unchanged'],
  [{ version: 1 }, { version: 2 }, 'changed'],
  [{ version: 1 }, null, 'deleted'],
])('classifySaveFailure(%j, %j) is %s', (baseRecord, storedRecord, expectedState) => {
  expect(classifySaveFailure(baseRecord, storedRecord)).toBe(expectedState);
});
