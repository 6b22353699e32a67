import { callFunction } from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';

export function saveProduct(overrides, admin) {
  const product = buildProduct({ imageUrls: undefined, thumbnailUrl: undefined, ...overrides });
  return callFunction('saveProduct', product, admin);
}

export function addProductImage(productId, bytes, admin) {
  return callFunction('addProductImage', { productId, imageBase64: bytes.toString('base64') }, admin);
}

export function setProductImages(productId, imageUrls, admin) {
  return callFunction('setProductImages', { productId, imageUrls }, admin);
}
