import { addCalendarDays, getCalendarDate } from '../../../domain/common/calendarDates.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../../domain/company/companySettings.js';

export function buildCompanySettings(overrides = {}) {
  return {
    ...DEFAULT_COMPANY_SETTINGS,
    name: 'Stone & Tile Company',
    address: '14 Ceramic Park, Morbi, Gujarat 363642',
    phone: '+91 90000 00100',
    email: 'sales@example.com',
    taxId: '24AAAAA0000A1Z5',
    bankDetails: 'Example Bank, Morbi\nAccount 000123456789',
    quoteTerms: 'Half is payable with the order and the balance before dispatch.',
    taxNote: 'Prices exclude GST.',
    locale: 'en-IN',
    timeZone: 'Asia/Kolkata',
    phoneCountry: 'IN',
    regions: ['West', 'South'],
    channels: ['Retail', 'Architect'],
    leadSources: ['Walk-in', 'Referral'],
    version: 1,
    ...overrides,
  };
}

/** Returns the calendar date dayOffset days from today in the company's time zone. */
export function getCompanyDate(dayOffset) {
  return addCalendarDays(getCalendarDate(new Date(), buildCompanySettings().timeZone), dayOffset);
}

export function buildUser({ id = 'user-1', ...overrides } = {}) {
  return {
    id,
    name: 'Asha Mehta',
    email: `${id}@example.com`,
    phone: null,
    role: 'executive',
    region: 'West',
    priceListIds: ['price-list-1'],
    active: true,
    minAuthTime: 0,
    monthlyTarget: null,
    version: 1,
    ...overrides,
  };
}
