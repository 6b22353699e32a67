import { isSupportedCountry } from 'libphonenumber-js/min';
import { array, number, object, string } from 'yup';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { MAX_LIST_ITEM_COUNT, MAX_NOTE_LENGTH, MAX_VALIDITY_DAY_COUNT } from '../../domain/common/limits.js';
import { buildFieldTest, nameSchema, textSchema } from '../requests/schemas.js';

// A quote copies taxRatePct, and firestore.rules requires this form there.
const PERCENTAGE_PATTERN = /^(100|[1-9]?\d(\.\d?[1-9])?)$/;

function isSupportedLocale(locale) {
  try {
    return Intl.NumberFormat.supportedLocalesOf(locale).length > 0;
  } catch {
    return false;
  }
}

function isNamedTimeZone(timeZone) {
  try {
    // Node also accepts a UTC offset, which a phone may not.
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const noteSchema = string().defined().max(MAX_NOTE_LENGTH);
const nameListSchema = array(nameSchema).required().max(MAX_LIST_ITEM_COUNT);

const settingsSchema = object({
  name: nameSchema,
  logoUrl: textSchema.nullable(),
  address: noteSchema,
  phone: textSchema,
  email: textSchema.email(),
  taxId: textSchema,
  bankDetails: noteSchema,
  quoteTerms: noteSchema,
  taxNote: noteSchema,
  taxLabel: textSchema.min(1).nullable(),
  taxRatePct: textSchema.matches(PERCENTAGE_PATTERN).nullable(),
  defaultValidityDays: number().required().integer().min(1).max(MAX_VALIDITY_DAY_COUNT),
  areaUnit: string().required().oneOf(Object.keys(AREA_UNIT_LABELS)),
  locale: textSchema.test(buildFieldTest('locale', isSupportedLocale, 'This number format isn’t known.')),
  timeZone: textSchema.test(buildFieldTest('time-zone', isNamedTimeZone, 'This time zone isn’t known.')),
  phoneCountry: textSchema
    .nullable()
    .test(buildFieldTest('country', (country) => isSupportedCountry(country), 'This country isn’t known.')),
  regions: nameListSchema,
  channels: nameListSchema,
  leadSources: nameListSchema,
});

export const COMPANY_SETTINGS_FIELDS = {
  settings: settingsSchema.required().noUnknown(),
  logoBase64: string().defined().min(1).nullable(),
};
