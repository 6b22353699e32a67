// firestore.rules cannot import domain/, so these tests fail when only one of the two changes.
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore/lite';
import { addCalendarDays, getCalendarDate } from '../../domain/common/calendarDates.js';
import * as limits from '../../domain/common/limits.js';
import { getDiscountLimitPct } from '../../domain/company/roles.js';
import { ACTIVITY_TYPE_LABELS, LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { AREA_UNIT_LABELS, convertAreaToM2 } from '../../domain/quotes/area.js';
import { buildQuoteLine } from '../helpers/builders.js';
import { callers, seedDraft, setUpRulesTests } from '../helpers/rulesEnvironment.js';
import {
  buildIds,
  createDraft,
  createLead,
  createLine,
  saveActivity,
  saveDeck,
  updateDraft,
} from '../helpers/rulesWrites.js';

const { owner } = callers;
// UTC+14, where a date starts first.
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';
const REQUIRED_FIELDS_BY_LEAD_STATUS = { lost: { lostAt: serverTimestamp() } };

function createMeasuredLine(overrides) {
  return createLine(owner, { measurement: { ...buildQuoteLine().measurement, ...overrides } });
}

const LIMITED_WRITES = [
  ['MAX_NAME_LENGTH', limits.MAX_NAME_LENGTH, (length) => createLead(owner, { name: 'a'.repeat(length) })],
  ['MAX_NOTE_LENGTH', limits.MAX_NOTE_LENGTH, (length) => saveActivity(owner, { notes: 'a'.repeat(length) })],
  [
    'MAX_SEARCH_TOKEN_COUNT',
    limits.MAX_SEARCH_TOKEN_COUNT,
    (count) => createLead(owner, { searchTokens: buildIds('token', count) }),
  ],
  [
    'MAX_DECK_ITEM_COUNT',
    limits.MAX_DECK_ITEM_COUNT,
    (count) => saveDeck(owner, { items: Array(count).fill({}) }),
  ],
  [
    'MAX_QUOTE_LINE_COUNT',
    limits.MAX_QUOTE_LINE_COUNT,
    (count) => updateDraft(owner, { lineIds: buildIds('line', count) }),
  ],
  [
    'PREVIEW_PRODUCT_COUNT',
    limits.PREVIEW_PRODUCT_COUNT,
    (count) => updateDraft(owner, { previewProductIds: buildIds('product', count) }),
  ],
  [
    'MAX_TAX_RATE_PCT',
    limits.MAX_TAX_RATE_PCT,
    (ratePct) => createDraft(owner, { taxRatePct: String(ratePct) }),
  ],
  [
    'MAX_VALIDITY_DAY_COUNT',
    limits.MAX_VALIDITY_DAY_COUNT,
    (dayCount) =>
      updateDraft(owner, {
        validUntil: addCalendarDays(getCalendarDate(new Date(), EARLIEST_TIME_ZONE), dayCount),
      }),
  ],
  ['MAX_AREA_M2', limits.MAX_AREA_M2, (areaM2) => createLine(owner, { areaM2: String(areaM2) })],
  ['MAX_WASTE_PCT', limits.MAX_WASTE_PCT, (wastePct) => createLine(owner, { wastePct: String(wastePct) })],
  [
    'MAX_SURFACE_COUNT',
    limits.MAX_SURFACE_COUNT,
    (count) => createMeasuredLine({ surfaces: Array(count).fill({}) }),
  ],
  [
    'AREA_DECIMAL_PLACES',
    limits.AREA_DECIMAL_PLACES,
    (count) => createMeasuredLine({ area: `20.${'1'.repeat(count)}` }),
  ],
];

setUpRulesTests();
beforeEach(() => seedDraft());

test.each(LIMITED_WRITES)('allows %s and denies one more', async (_, limit, writeValue) => {
  await assertFails(writeValue(limit + 1));
  await assertSucceeds(writeValue(limit));
});

test.each(['owner', 'partner', 'superAdmin'])(
  'limits the discount of %s as getDiscountLimitPct does',
  async (callerName) => {
    const caller = callers[callerName];
    const limitPct = getDiscountLimitPct(caller.user.role);
    await seedDraft({ ownerId: caller.uid });

    await assertFails(updateDraft(caller, { discountPct: `${limitPct}.01` }));
    await assertSucceeds(updateDraft(caller, { discountPct: String(limitPct) }));
  },
);

test.each(Object.keys(AREA_UNIT_LABELS))('allows the most precise area in %s', async (unit) => {
  const area = `20.${'1'.repeat(limits.AREA_DECIMAL_PLACES)}`;
  const line = { measurement: { unit, area, surfaces: [] }, areaM2: convertAreaToM2(area, unit) };

  await assertSucceeds(createLine(owner, line));
});

test.each(Object.keys(LEAD_STATUS_LABELS))('allows the lead status %s', async (status) => {
  await assertSucceeds(createLead(owner, { status, ...REQUIRED_FIELDS_BY_LEAD_STATUS[status] }));
});

test.each(Object.keys(ACTIVITY_TYPE_LABELS))('allows the activity type %s', async (type) => {
  await assertSucceeds(saveActivity(owner, { type }));
});
