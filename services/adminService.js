import { MAX_IMAGE_EDGE_PX } from '../domain/media/attachments.js';

/** A super admin's changes to the company, its products and its prices. */
export function createAdminService({ callFunction }, { files, images }) {
  const callLongFunction = (functionName, data) => callFunction(functionName, data, { isLongRunning: true });

  async function encodeImage({ uri, mimeType }) {
    return (await images.compressImage(uri, { maxEdgePx: MAX_IMAGE_EDGE_PX, mimeType, includesBase64: true }))
      .base64;
  }

  return {
    async saveCompanySettings({ settings, pickedLogo }) {
      return callLongFunction('saveCompanySettings', {
        settings,
        logoBase64: pickedLogo && (await encodeImage(pickedLogo)),
      });
    },
    async addProductImage({ productId, pickedFile }) {
      return callLongFunction('addProductImage', { productId, imageBase64: await encodeImage(pickedFile) });
    },
    async previewImport({ pickedFile: { uri, fileName }, ...options }) {
      return callLongFunction('previewImport', {
        ...options,
        fileName,
        fileBase64: await files.readBase64(uri),
      });
    },
    applyImport: (batch) => callLongFunction('applyImport', batch),
    savePriceList: (priceList) => callLongFunction('savePriceList', priceList),
    saveProduct: (product) => callLongFunction('saveProduct', product),
    setProductImages: (change) => callLongFunction('setProductImages', change),
  };
}
