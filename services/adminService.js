import { MAX_IMAGE_EDGE_PX } from '../domain/media/attachments.js';
import { createPriceListWrites } from './priceListWrites.js';

/** A super admin's changes to products and prices. */
export function createAdminService(backend, { files, images }) {
  const { callFunction, saveRecord } = backend;
  const callLongFunction = (functionName, data) => callFunction(functionName, data, { isLongRunning: true });

  function saveProduct({ id, record, values }) {
    const writeChanges = (changes, baseRecord) =>
      callLongFunction('saveProduct', { id, expectedVersion: baseRecord?.version ?? 0, changes });
    return saveRecord({ collectionName: 'Product', id, record, values, writeChanges });
  }

  /** imageOperation is not a stored field, so it never conflicts and is repeated on a newer version. */
  function changeImages(functionName, { id, version }, data) {
    return saveRecord({
      collectionName: 'Product',
      id,
      record: { version },
      values: { imageOperation: functionName },
      writeChanges: (_, baseRecord) =>
        callLongFunction(functionName, { ...data, productId: id, expectedVersion: baseRecord.version }),
    });
  }

  async function addProductImage({ product, pickedFile: { uri, mimeType } }) {
    const options = { maxEdgePx: MAX_IMAGE_EDGE_PX, mimeType, includesBase64: true };
    const { base64: imageBase64 } = await images.compressImage(uri, options);
    return changeImages('addProductImage', product, { imageBase64 });
  }

  async function previewImport({ pickedFile: { uri, fileName }, ...options }) {
    return callLongFunction('previewImport', {
      ...options,
      fileName,
      fileBase64: await files.readBase64(uri),
    });
  }

  return {
    ...createPriceListWrites(backend),
    saveProduct,
    addProductImage,
    setFirstProductImage: ({ product, imageUrl }) =>
      changeImages('setFirstProductImage', product, { imageUrl }),
    removeProductImage: ({ product, imageUrl }) => changeImages('removeProductImage', product, { imageUrl }),
    setProductImageFace: ({ product, ...image }) => changeImages('setProductImageFace', product, image),
    previewImport,
    applyImport: (batch) => callLongFunction('applyImport', batch),
  };
}
