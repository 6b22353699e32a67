import { buildLead, buildPriceList, buildProduct } from '../builders.js';
import {
  seedCompanySettings,
  seedDocuments,
  seedPriceLists,
  seedProducts,
  seedUser,
} from '../phone/backend.js';

export * from '../builders.js';
export * from '../faultProxy.js';
export * from '../phone/backend.js';
export { takeReportedErrors } from '../reportedErrors.js';
export { openPhone } from './phones.js';

/** Seeds the builders' company, product, price list, lead and user. Returns the user. */
export async function seedCompany(userOverrides) {
  const [user] = await Promise.all([
    seedUser(userOverrides),
    seedCompanySettings(),
    seedProducts([buildProduct()]),
    seedPriceLists([buildPriceList()]),
    seedDocuments('Lead', [buildLead()]),
  ]);
  return user;
}
