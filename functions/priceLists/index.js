import { createAdminCallable } from '../requests/createCallable.js';
import { ADMIN_RUNTIME } from '../requests/runtimeOptions.js';
import { PRICE_LIST_FIELDS } from './priceListFields.js';
import { savePriceList } from './savePriceList.js';

export function createPriceListFunctions(services) {
  return {
    savePriceList: createAdminCallable(services, savePriceList, PRICE_LIST_FIELDS, ADMIN_RUNTIME),
  };
}
