import { string } from 'yup';
import { buildFieldTest, buildTextSchema } from '../../domain/common/fields.js';
import { buildCompanySchema } from '../../domain/company/companySchemas.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import { LOGO_PATH_PATTERN } from '../../domain/media/mediaPaths.js';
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
  // Only uploadCompanyLogo writes to such a path, so logoUrl cannot refer to a private file.
  logoUrl: string().nullable().matches(LOGO_PATH_PATTERN),
  locale: textSchema.test(buildFieldTest('locale', isSupportedLocale, 'This number format isn’t known.')),
  timeZone: textSchema.test(buildFieldTest('time-zone', isNamedTimeZone, 'This time zone isn’t known.')),
  phoneCountry: companySchema.fields.phoneCountry.nullable(),
});

export const COMPANY_SETTINGS_FIELDS = {
  expectedVersion: versionSchema,
  changes: buildChangesSchema(settingsSchema.fields),
};

export const COMPANY_LOGO_FIELDS = { imageBase64: string().required() };
