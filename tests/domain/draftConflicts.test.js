import { listStoredChangeMessages, rebaseDraft } from '../../domain/quotes/draftConflicts.js';
import { buildProduct, buildQuote, buildQuoteLine } from '../helpers/builders.js';
import { buildBand, buildMeasuredRoom, buildRoomDraft } from '../helpers/rooms.js';

function buildVersion(areasByLineId, fields) {
  const lines = Object.entries(areasByLineId).map(([id, areaM2]) => buildQuoteLine({ id, areaM2 }));
  return { ...buildQuote({ lines, ...fields }), lines };
}

const savedQuote = buildVersion({ hall: '20', bath: '5' });

test.each([
  [
    'both additions',
    { hall: '20', bath: '5', porch: '8' },
    { hall: '20', bath: '5', den: '9' },
    { hall: '20', bath: '5', den: '9', porch: '8' },
  ],
  [
    'edits of different lines',
    { hall: '30', bath: '5' },
    { hall: '20', bath: '6' },
    { hall: '30', bath: '6' },
  ],
  [
    'the draft’s edit of the same line',
    { hall: '30', bath: '5' },
    { hall: '40', bath: '5' },
    { hall: '30', bath: '5' },
  ],
  ['both removals', { hall: '20' }, { bath: '5' }, {}],
  [
    'an edited line that the other device removed',
    { hall: '30', bath: '5' },
    { bath: '5' },
    { bath: '5', hall: '30' },
  ],
])('a rebase keeps %s', (description, draftAreas, storedAreas, expectedAreas) => {
  const { lines } = rebaseDraft(buildVersion(draftAreas), {
    savedQuote,
    storedQuote: buildVersion(storedAreas),
  });

  expect(Object.fromEntries(lines.map(({ id, areaM2 }) => [id, areaM2]))).toEqual(expectedAreas);
});

test('lists the other device’s changes', () => {
  const storedQuote = buildVersion({ hall: '20' }, { siteName: 'River House' });
  const productsById = new Map([['product-1', buildProduct()]]);

  expect(listStoredChangeMessages({ savedQuote, storedQuote }, { productsById, locale: 'en-IN' })).toEqual([
    'Site: River House',
    'Total: ₹16,000.00',
    'Removed Statuario Gold',
  ]);
});

test('a rebased wall band takes the other device’s dimensions', () => {
  const buildRoomVersion = (size, lines) => ({
    ...savedQuote,
    ...buildRoomDraft([buildMeasuredRoom({ size })], lines),
  });
  const draft = buildRoomVersion([8, 5, 8], [{}, { surface: buildBand(0, 3) }]);
  const versions = {
    savedQuote: buildRoomVersion([8, 5, 8], [{}]),
    storedQuote: buildRoomVersion([10, 5, 8], [{}]),
  };

  expect(rebaseDraft(draft, versions).lines.map(({ measurement }) => measurement.area)).toEqual(['50', '90']);
});

describe('an extra in INR', () => {
  const extras = [{ id: 'freight', name: 'Freight', quantity: '1', unit: '', rate: '3500.00' }];
  const rupeeQuote = { ...savedQuote, extras };
  const dollarQuote = { ...savedQuote, currency: 'USD' };

  test.each([
    ['the other device', rupeeQuote, dollarQuote],
    ['the draft', dollarQuote, rupeeQuote],
  ])('is dropped by a rebase when %s changed to USD', (description, draft, storedQuote) => {
    expect(rebaseDraft(draft, { savedQuote, storedQuote })).toMatchObject({ currency: 'USD', extras: [] });
  });
});
