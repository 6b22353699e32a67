import { createAdminCallable } from '../requests/createCallable.js';
import { ADMIN_RUNTIME } from '../requests/runtimeOptions.js';
import {
  addProductImage,
  removeProductImage,
  setFirstProductImage,
  setProductImageFace,
} from './editProductImages.js';
import {
  IMAGE_FACE_FIELDS,
  NEW_IMAGE_FIELDS,
  SAVE_PRODUCT_FIELDS,
  STORED_IMAGE_FIELDS,
} from './productFields.js';
import { saveProduct } from './saveProduct.js';

export function createProductFunctions(services) {
  return {
    addProductImage: createAdminCallable(services, addProductImage, NEW_IMAGE_FIELDS, ADMIN_RUNTIME),
    saveProduct: createAdminCallable(services, saveProduct, SAVE_PRODUCT_FIELDS, ADMIN_RUNTIME),
    removeProductImage: createAdminCallable(services, removeProductImage, STORED_IMAGE_FIELDS, ADMIN_RUNTIME),
    setFirstProductImage: createAdminCallable(
      services,
      setFirstProductImage,
      STORED_IMAGE_FIELDS,
      ADMIN_RUNTIME,
    ),
    setProductImageFace: createAdminCallable(services, setProductImageFace, IMAGE_FACE_FIELDS, ADMIN_RUNTIME),
  };
}
