import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { MAX_NAME_LENGTH, MAX_PRODUCT_COUNT, MAX_QUOTE_LINE_COUNT } from '../../domain/common/limits.js';
import { buildQuote, buildQuoteLine } from '../helpers/builders.js';
import {
  callers,
  seedDraft,
  seedPriceList,
  seedRecords,
  setUpRulesTests,
} from '../helpers/rulesEnvironment.js';
import {
  buildIds,
  createDraft,
  createLine,
  deleteLine,
  updateDraft,
  updateLine,
} from '../helpers/rulesWrites.js';

const { owner, otherExecutive } = callers;

setUpRulesTests();
beforeEach(() => seedDraft());

test.each([
  ['areaM2', '0', '0.000000000001'],
  ['areaM2', '100000.000000000001', '100000'],
  ['areaM2', '100001', '99999.99'],
  ['areaM2', '-20', '20'],
  ['areaM2', '1e3', '1000'],
  ['areaM2', 20, '20'],
  ['wastePct', '30.01', '30'],
  ['wastePct', '-1', '0'],
  ['boxCoverageM2', '0', '0.72'],
  ['piecesPerBox', 0, 1],
  ['boxes', 0, 1],
  ['boxes', 15.5, 16],
  ['lineTotal', '16000', '16000.00'],
  ['previousUnitPrice', 950, '950.00'],
  ['previousUnitPrice', undefined, null],
  ['discountPct', '30.0000000001', '29.9999999999'],
  ['roomId', 1, 'room-1'],
  ['surface', 'floor', { kind: 'floor' }],
  ['surface', { kind: 'roof' }, { kind: 'wall' }],
  ['enteredBoxes', 15, 16],
  ['netRate', { amount: '82', unit: 'sqft' }, { amount: '82.00', unit: 'sqft' }],
  ['netRate', { amount: '82.00', unit: 'piece' }, { amount: '82.00', unit: 'box' }],
  ['alternativeToLineId', true, 'line-1'],
  ['ownerId', otherExecutive.uid, owner.uid],
  ['quoteId', 'missing-quote', 'quote-1'],
  ['unknownField', true, undefined],
])('denies a line whose %s is %j, and allows %j', async (fieldName, invalidValue, validValue) => {
  await assertFails(createLine(owner, { [fieldName]: invalidValue }));
  await assertSucceeds(createLine(owner, { [fieldName]: validValue }));
});

describe('measurement', () => {
  function createMeasuredLine(overrides) {
    return createLine(owner, { measurement: { ...buildQuoteLine().measurement, ...overrides } });
  }

  test.each([
    [{ unit: 'acre' }, { unit: 'sqft' }],
    [{ area: '1e6' }, { area: '1076391.0416' }],
    [{ surfaces: 'floor' }, { surfaces: [] }],
    [{ note: '' }, {}],
  ])('denies %j, and allows %j', async (invalidFields, validFields) => {
    await assertFails(createMeasuredLine(invalidFields));
    await assertSucceeds(createMeasuredLine(validFields));
  });

  test('limits surfaces to 30 items', async () => {
    await assertFails(createMeasuredLine({ surfaces: Array(31).fill({}) }));
    await assertSucceeds(createMeasuredLine({ surfaces: Array(30).fill({}) }));
  });
});

test('limits the length of roomName', async () => {
  await assertFails(updateLine(owner, { roomName: 'a'.repeat(MAX_NAME_LENGTH + 1) }));
  await assertSucceeds(updateLine(owner, { roomName: 'a'.repeat(MAX_NAME_LENGTH) }));
});

test('denies changing a line without a new version of its quote', async () => {
  await assertFails(updateDoc(doc(owner.firestore, 'QuoteLine/line-1'), { wastePct: '5' }));
  await assertSucceeds(updateLine(owner, { wastePct: '5' }));
});

test("requires the new product's price when a line's product changes", async () => {
  await seedPriceList({ prices: { 'product-1': '1000.00', 'product-2': '2000.00' } });

  await assertFails(updateLine(owner, { productId: 'product-2', unitPrice: '1000.00' }));
  await assertSucceeds(updateLine(owner, { productId: 'product-2', unitPrice: '2000.00' }));
});

test('denies a line that is not in lineIds', async () => {
  const lines = [buildQuoteLine({ id: 'line-2' })];

  await assertFails(updateDraft(owner, { lines, lineIds: ['line-1'] }));
  await assertSucceeds(updateDraft(owner, { lines, lineIds: ['line-1', 'line-2'] }));
});

test('denies deleting a line that stays in lineIds', async () => {
  await assertFails(updateDraft(owner, { deletedLineIds: ['line-1'] }));
  await assertSucceeds(deleteLine(owner));
});

describe.each([
  ["another user's draft", otherExecutive.uid, 'draft'],
  ['a draft that the batch does not save', owner.uid, 'draft'],
  ['a sent quote', owner.uid, 'sent'],
])('%s', (_, ownerId, status) => {
  beforeEach(() => {
    const lines = [buildQuoteLine({ id: 'line-2', quoteId: 'quote-2', ownerId })];
    const quote = buildQuote({ id: 'quote-2', ownerId, status, lineIds: ['line-2', 'new-line'] });
    return seedRecords({ Quote: [quote], QuoteLine: lines });
  });

  test('cannot have a line added', async () => {
    await assertFails(createLine(owner, { quoteId: 'quote-2' }));
    await assertSucceeds(createLine(owner, { quoteId: 'quote-1' }));
  });

  test('cannot have a line changed', async () => {
    await assertFails(updateLine(owner, { id: 'line-2', quoteId: 'quote-2', ownerId, wastePct: '5' }));
    await assertSucceeds(updateLine(owner, { wastePct: '5' }));
  });

  test('cannot have a line deleted', async () => {
    await assertFails(updateDraft(owner, { lineIds: [], deletedLineIds: ['line-2'] }));
    await assertSucceeds(deleteLine(owner));
  });

  test('cannot have a line moved to the saved draft', async () => {
    await assertFails(createLine(owner, { id: 'line-2' }));
    await assertSucceeds(createLine(owner, { id: 'line-3' }));
  });
});

describe('a quote with the maximum number of lines', () => {
  const productIds = buildIds('product', MAX_PRODUCT_COUNT);

  function buildLines(idPrefix) {
    return buildIds(idPrefix, MAX_QUOTE_LINE_COUNT).map((id, index) =>
      buildQuoteLine({
        id,
        quoteId: 'new-quote',
        productId: productIds[index],
        previousUnitPrice: '950.00',
        roomId: 'room-1',
        surface: { kind: 'floor' },
        netRate: { amount: '1000.00', unit: 'box' },
      }),
    );
  }

  function seedPrices(priceCount) {
    const priceEntries = productIds.slice(0, priceCount).map((productId) => [productId, '1000.00']);
    return seedPriceList({ prices: Object.fromEntries(priceEntries) });
  }

  test('is created in one batch from the largest price list', async () => {
    await seedPrices(MAX_PRODUCT_COUNT);

    await assertSucceeds(createDraft(owner, { lines: buildLines('original') }));
  });

  test('has every line replaced in one batch', async () => {
    await seedPrices(MAX_QUOTE_LINE_COUNT);
    await createDraft(owner, { lines: buildLines('original') });

    await assertSucceeds(
      updateDraft(owner, {
        id: 'new-quote',
        lines: buildLines('replacement'),
        lineIds: buildIds('replacement', MAX_QUOTE_LINE_COUNT),
        deletedLineIds: buildIds('original', MAX_QUOTE_LINE_COUNT),
      }),
    );
  });
});
