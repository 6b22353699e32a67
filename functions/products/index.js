import { createAdminCallable } from '../requests/createCallable.js';
import { ADMIN_RUNTIME } from '../requests/runtimeOptions.js';
import { addProductImage, setProductImages } from './editProductImages.js';
import { IMAGE_LIST_FIELDS, NEW_IMAGE_FIELDS, PRODUCT_FIELDS } from './productFields.js';
import { saveProduct } from './saveProduct.js';

export function createProductFunctions(services) {
  return {
    addProductImage: createAdminCallable(services, addProductImage, NEW_IMAGE_FIELDS, ADMIN_RUNTIME),
    saveProduct: createAdminCallable(services, saveProduct, PRODUCT_FIELDS, ADMIN_RUNTIME),
    setProductImages: createAdminCallable(services, setProductImages, IMAGE_LIST_FIELDS, ADMIN_RUNTIME),
  };
}
