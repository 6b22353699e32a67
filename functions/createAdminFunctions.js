import { COMPANY_SETTINGS_FIELDS } from './company/companyFields.js';
import { saveCompanySettings } from './company/saveCompanySettings.js';
import { createImportFunctions } from './imports/importFunctions.js';
import { PRICE_LIST_FIELDS } from './priceLists/priceListFields.js';
import { savePriceList } from './priceLists/savePriceList.js';
import { addProductImage, setProductImages } from './products/editProductImages.js';
import { IMAGE_LIST_FIELDS, NEW_IMAGE_FIELDS, PRODUCT_FIELDS } from './products/productFields.js';
import { saveProduct } from './products/saveProduct.js';
import { createCallable } from './requests/createCallable.js';
import { DEFAULT_RUNTIME, MEDIA_RUNTIME } from './requests/runtimeOptions.js';
import { createUser } from './users/createUser.js';
import { updateUser } from './users/updateUser.js';
import { NEW_USER_FIELDS, USER_ACTIVE_FIELDS, USER_PROFILE_FIELDS } from './users/userFields.js';

// A request holds the whole catalogue, a whole price list or a decoded image in memory.
const ADMIN_RUNTIME = { ...MEDIA_RUNTIME, concurrency: 4 };

/** Returns the callable functions that only an active super admin may call. */
export function createAdminFunctions(services) {
  function createAdminCallable(handler, inputFields, runtimeOptions = ADMIN_RUNTIME) {
    return createCallable(services, handler, inputFields, { ...runtimeOptions, isAdminOnly: true });
  }

  return {
    ...createImportFunctions(createAdminCallable),
    addProductImage: createAdminCallable(addProductImage, NEW_IMAGE_FIELDS),
    createUser: createAdminCallable(createUser, NEW_USER_FIELDS, DEFAULT_RUNTIME),
    saveCompanySettings: createAdminCallable(saveCompanySettings, COMPANY_SETTINGS_FIELDS),
    savePriceList: createAdminCallable(savePriceList, PRICE_LIST_FIELDS),
    saveProduct: createAdminCallable(saveProduct, PRODUCT_FIELDS),
    setProductImages: createAdminCallable(setProductImages, IMAGE_LIST_FIELDS),
    setUserActive: createAdminCallable(updateUser, USER_ACTIVE_FIELDS, DEFAULT_RUNTIME),
    updateUser: createAdminCallable(updateUser, USER_PROFILE_FIELDS, DEFAULT_RUNTIME),
  };
}
