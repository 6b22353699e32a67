import { createAdminCallable } from '../requests/createCallable.js';
import { ADMIN_RUNTIME, DEFAULT_RUNTIME } from '../requests/runtimeOptions.js';
import { COMPANY_LOGO_FIELDS, COMPANY_SETTINGS_FIELDS } from './companyFields.js';
import { uploadCompanyLogo } from './saveCompanyLogo.js';
import { saveCompanySettings } from './saveCompanySettings.js';

export function createCompanyFunctions(services) {
  return {
    saveCompanySettings: createAdminCallable(
      services,
      saveCompanySettings,
      COMPANY_SETTINGS_FIELDS,
      DEFAULT_RUNTIME,
    ),
    uploadCompanyLogo: createAdminCallable(services, uploadCompanyLogo, COMPANY_LOGO_FIELDS, ADMIN_RUNTIME),
  };
}
