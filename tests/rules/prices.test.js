import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addHours } from 'date-fns/addHours';
import { buildQuoteLine, buildUser } from '../helpers/builders.js';
import {
  callers,
  listAllowedCallers,
  seedDraft,
  seedPriceList,
  seedRecords,
  setUpRulesTests,
} from '../helpers/rulesEnvironment.js';
import { createDraft, createLine, updateDraft, updateLine } from '../helpers/rulesWrites.js';

const { owner } = callers;
const PAST_INSTANT = addHours(new Date(), -1);
const FUTURE_INSTANT = addHours(new Date(), 1);

function assignPriceLists(priceListIds) {
  return seedRecords({ User: [buildUser({ priceListIds })] });
}

setUpRulesTests();
beforeEach(() => seedDraft());

describe.each(Object.entries({ createDraft, updateDraft, createLine, updateLine }))('%s', (_, saveRecord) => {
  test.each([
    ['an executive', '30', '30.01', callers.owner],
    ['a partner', '50', '50.01', callers.partner],
    ['a super admin', '50', '50.01', callers.superAdmin],
  ])('limits the discount of %s to %s percent', async (_role, limitPct, excessivePct, caller) => {
    await seedDraft({ ownerId: caller.uid });

    await assertFails(saveRecord(caller, { ownerId: caller.uid, discountPct: excessivePct }));
    await assertSucceeds(saveRecord(caller, { ownerId: caller.uid, discountPct: limitPct }));
  });
});

test.each([
  ['owner', '30', '30', '0'],
  ['owner', '20', '12.51', '12.5'],
  ['partner', '20', '37.51', '37.5'],
])(
  'for %s with %s percent overall, denies %s on a line and allows %s',
  async (callerName, discountPct, excessivePct, limitPct) => {
    const caller = callers[callerName];
    await seedDraft({ ownerId: caller.uid, discountPct });

    await assertFails(updateLine(caller, { ownerId: caller.uid, discountPct: excessivePct }));
    await assertSucceeds(updateLine(caller, { ownerId: caller.uid, discountPct: limitPct }));
  },
);

test.each(['-5', '1e1', 'NaN', '10\n', '010', '10.0', '30.000000000000000001', '', 10, null])(
  'denies the non-canonical discount %j',
  async (discountPct) => {
    await assertFails(updateLine(owner, { discountPct }));
    await assertSucceeds(updateLine(owner, { discountPct: '10.05' }));
  },
);

describe.each(Object.entries({ createLine, updateLine }))('%s', (_, saveLine) => {
  test.each(['999.99', '1000.01', '1000', 1000])('denies the unit price %j', async (unitPrice) => {
    await assertFails(saveLine(owner, { unitPrice }));
    await assertSucceeds(saveLine(owner, { unitPrice: '1000.00' }));
  });

  test("denies a price from a list other than the quote's", async () => {
    await seedPriceList({ id: 'dealer', prices: { 'product-1': '700.00' } });
    await assignPriceLists(['price-list-1', 'dealer']);

    await assertFails(saveLine(owner, { priceListId: 'dealer', unitPrice: '700.00' }));
    await assertSucceeds(saveLine(owner));
  });
});

test("denies moving a product's price to a more expensive product", async () => {
  await seedPriceList({ prices: { 'product-1': '1000.00', 'product-2': '5000.00' } });

  await assertFails(updateLine(owner, { productId: 'product-2', unitPrice: '1000.00' }));
  await assertFails(createLine(owner, { productId: 'product-2', unitPrice: '1000.00' }));
  await assertSucceeds(createLine(owner, { productId: 'product-2', unitPrice: '5000.00' }));
});

test.each(['0.00', null])('denies the unit price %j for a product that the list omits', async (unitPrice) => {
  await assertFails(createLine(owner, { productId: 'product-2', unitPrice }));
  await assertSucceeds(createLine(owner));
});

test('allows only a super admin to quote from an unassigned list', async () => {
  await seedPriceList({ id: 'dealer' });

  const allowedCallers = await listAllowedCallers(async (caller) => {
    await seedDraft({ ownerId: caller.uid });
    const fields = { id: `record-of-${caller.uid}`, ownerId: caller.uid, priceListId: 'dealer' };
    await createDraft(caller, { ...fields, lines: [buildQuoteLine({ ...fields, quoteId: fields.id })] });
  });

  expect(allowedCallers).toEqual(['superAdmin']);
});

describe.each(Object.entries({ createDraft, updateDraft }))('choosing a list in %s', (_, saveDraft) => {
  test.each([
    ['has expired', { endsAt: PAST_INSTANT }],
    ['has not started', { startsAt: FUTURE_INSTANT }],
    ['has another currency', { currency: 'USD' }],
  ])('denies one that %s', async (_description, listOverrides) => {
    await seedPriceList({ id: 'unusable', ...listOverrides });
    await seedPriceList({ id: 'usable', startsAt: PAST_INSTANT, endsAt: FUTURE_INSTANT });
    await assignPriceLists(['unusable', 'usable']);

    await assertFails(saveDraft(owner, { priceListId: 'unusable' }));
    await assertSucceeds(saveDraft(owner, { priceListId: 'usable' }));
  });
});

test("requires the new list's price when a draft changes its list", async () => {
  await seedPriceList({ id: 'export', currency: 'USD', prices: { 'product-1': '14.00' } });
  await assignPriceLists(['export']);
  const changes = { priceListId: 'export', currency: 'USD' };
  const line = buildQuoteLine({ priceListId: 'export', unitPrice: '1000.00' });

  await assertFails(updateDraft(owner, { ...changes, lines: [line] }));
  await assertSucceeds(updateDraft(owner, { ...changes, lines: [{ ...line, unitPrice: '14.00' }] }));
});

describe('after the list is repriced', () => {
  const prices = { 'product-1': '1200.00' };

  beforeEach(() => seedPriceList({ prices }));

  test('only an existing line keeps the saved price', async () => {
    await assertFails(createLine(owner, { unitPrice: '1000.00' }));
    await assertSucceeds(updateLine(owner, { unitPrice: '1000.00', wastePct: '5' }));
  });

  test.each(Object.entries({ createLine, updateLine }))('%s takes the current price', async (_, saveLine) => {
    await assertSucceeds(saveLine(owner, { unitPrice: '1200.00' }));
  });

  test.each([
    ['expired', () => seedPriceList({ prices, endsAt: PAST_INSTANT })],
    ['unassigned', () => assignPriceLists([])],
  ])('a draft whose list is %s saves only its existing prices', async (_, makeListUnusable) => {
    await makeListUnusable();

    await assertFails(createLine(owner, { unitPrice: '1200.00' }));
    await assertFails(updateLine(owner, { unitPrice: '1200.00' }));
    await assertSucceeds(updateLine(owner, { unitPrice: '1000.00', wastePct: '5' }));
  });
});
