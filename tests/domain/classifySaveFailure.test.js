import { classifySaveFailure } from '../../domain/quotes/classifySaveFailure.js';

const buildVersion = (saveId, status = 'draft') => ({ saveId, status });

const FAILED_SAVE = {
  errorCode: 'permission-denied',
  saveId: 'failed-save',
  unconfirmedSaveIds: new Set(['earlier-save', 'failed-save']),
};

test.each([
  ['has the saveId of the failed save', 'committed', buildVersion('failed-save')],
  ['was sent after the failed save committed', 'committed', buildVersion('failed-save', 'sent')],
  ['is unchanged', 'denied', buildVersion('base-save')],
  ['has the saveId of an earlier unconfirmed save', 'earlier-save-committed', buildVersion('earlier-save')],
  ['was sent after an earlier unconfirmed save', 'conflict', buildVersion('earlier-save', 'sent')],
  ['was saved by another device', 'conflict', buildVersion('other-save')],
  ['was sent by another device', 'conflict', buildVersion('base-save', 'sent')],
  ['was deleted by another device', 'conflict', null],
])('a denied update of a quote that %s is %j', (description, expectedOutcome, storedQuote) => {
  const outcome = classifySaveFailure({ ...FAILED_SAVE, savedQuote: buildVersion('base-save'), storedQuote });

  expect(outcome).toBe(expectedOutcome);
});

test.each([
  ['has the saveId of the failed save', 'committed', buildVersion('failed-save')],
  ['does not exist', 'denied', null],
  ['has the saveId of an earlier unconfirmed save', 'earlier-save-committed', buildVersion('earlier-save')],
  ['was then saved by another device', 'conflict', buildVersion('other-save')],
])('a denied creation of a quote that %s is %j', (description, expectedOutcome, storedQuote) => {
  expect(classifySaveFailure({ ...FAILED_SAVE, savedQuote: null, storedQuote })).toBe(expectedOutcome);
});

test.each([
  ['update', buildVersion('base-save')],
  ['creation', null],
])('an unconfirmed %s that changed nothing is "not-committed"', (description, quote) => {
  const failure = { ...FAILED_SAVE, errorCode: 'unconfirmed', savedQuote: quote, storedQuote: quote };

  expect(classifySaveFailure(failure)).toBe('not-committed');
});
