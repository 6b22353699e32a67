// Each request expects the stored version of its product.
import { omitFields } from '../../domain/common/changes.js';
import { callFunction, findDocument } from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';

async function getStoredVersion(productId) {
  return (await findDocument(`Product/${productId}`))?.version ?? 0;
}

export async function buildProductRequest(overrides) {
  const product = buildProduct(overrides);
  const changes = omitFields(product, ['id', 'version', 'imageUrls', 'nonFaceImageUrls', 'thumbnailUrl']);
  return { id: product.id, expectedVersion: await getStoredVersion(product.id), changes };
}

export async function saveProduct(overrides, admin) {
  return callFunction('saveProduct', await buildProductRequest(overrides), admin);
}

async function callImageFunction(functionName, data, admin) {
  return callFunction(
    functionName,
    { ...data, expectedVersion: await getStoredVersion(data.productId) },
    admin,
  );
}

export function addProductImage(productId, bytes, admin) {
  return callImageFunction('addProductImage', { productId, imageBase64: bytes.toString('base64') }, admin);
}

export function setFirstProductImage(productId, imageUrl, admin) {
  return callImageFunction('setFirstProductImage', { productId, imageUrl }, admin);
}

export function removeProductImage(productId, imageUrl, admin) {
  return callImageFunction('removeProductImage', { productId, imageUrl }, admin);
}

export function setProductImageFace(image, admin) {
  return callImageFunction('setProductImageFace', image, admin);
}

export async function removeFirstProductImage(productId, admin) {
  const { imageUrls } = await findDocument(`Product/${productId}`);
  return removeProductImage(productId, imageUrls[0], admin);
}
