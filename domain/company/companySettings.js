export const COMPANY_SETTINGS_PATH = 'CompanySettings/company';

/** The values in force for every field that the company has not saved. */
export const DEFAULT_COMPANY_SETTINGS = {
  version: 0,
  name: '',
  logoUrl: null,
  address: '',
  phone: '',
  email: '',
  taxId: '',
  bankDetails: '',
  quoteTerms: '',
  taxNote: '',
  taxLabel: null,
  taxRatePct: null,
  isRoundOffEnabled: false,
  extraPresets: [],
  defaultValidityDays: 15,
  areaUnit: 'm2',
  locale: 'en-GB',
  timeZone: 'UTC',
  phoneCountry: null,
  regions: [],
  channels: [],
  leadSources: [],
};
