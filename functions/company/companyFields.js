import { mixed, string } from 'yup';
import { buildFieldTest, buildTextSchema } from '../../domain/common/fields.js';
import { buildCompanySchema } from '../../domain/company/companySchemas.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import { buildChangesSchema, versionSchema } from '../requests/versions.js';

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

const companySchema = buildCompanySchema(DEFAULT_COMPANY_SETTINGS);
const textSchema = buildTextSchema();

// locale and timeZone depend on the server's Intl data, so the form cannot test them.
const settingsSchema = companySchema.shape({
  // The server names a new logo, so a caller can only remove one.
  logoUrl: mixed().nullable().oneOf([null]),
  locale: textSchema.test(buildFieldTest('locale', isSupportedLocale, 'This number format isn’t known.')),
  timeZone: textSchema.test(buildFieldTest('time-zone', isNamedTimeZone, 'This time zone isn’t known.')),
  phoneCountry: companySchema.fields.phoneCountry.nullable(),
});

export const COMPANY_SETTINGS_FIELDS = {
  expectedVersion: versionSchema,
  changes: buildChangesSchema(settingsSchema.fields),
  logoBase64: string().defined().min(1).nullable(),
};
