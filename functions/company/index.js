import { createAdminCallable } from '../requests/createCallable.js';
import { ADMIN_RUNTIME } from '../requests/runtimeOptions.js';
import { COMPANY_SETTINGS_FIELDS } from './companyFields.js';
import { saveCompanySettings } from './saveCompanySettings.js';

export function createCompanyFunctions(services) {
  return {
    saveCompanySettings: createAdminCallable(
      services,
      saveCompanySettings,
      COMPANY_SETTINGS_FIELDS,
      ADMIN_RUNTIME,
    ),
  };
}
