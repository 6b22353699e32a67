import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { onInit } from 'firebase-functions/core';
import { DEFAULT_FUNCTIONS_REGION } from '../domain/common/functionsRegion.js';
import { createFunctions } from './createFunctions.js';
import { HttpMediaStore, validateMediaStoreConfig } from './media/HttpMediaStore.js';

const region = defineString('FUNCTIONS_REGION', {
  description: "The functions' region, which must equal the app's EXPO_PUBLIC_FUNCTIONS_REGION",
  default: DEFAULT_FUNCTIONS_REGION,
});
// Cloud Run's default is 100. A new project's quota can be 10 CPUs per function, and the largest function has 2.
const maxInstances = defineInt('MAX_INSTANCES', {
  description: 'The most instances that each function may run',
  default: 5,
});
const mediaStoreUrl = defineString('MEDIA_STORE_URL', {
  description: 'The base URL of a server that accepts PUT, GET and DELETE',
  input: { text: { validationRegex: '^https://.+', validationErrorMessage: 'Enter an https:// URL.' } },
});
const mediaStoreAuthorization = defineSecret('MEDIA_STORE_AUTHORIZATION');

// A deploy loads this module before its parameters have values, so they are read only at run time.
function getMediaStoreConfig() {
  return validateMediaStoreConfig({
    baseUrl: mediaStoreUrl.value(),
    authorization: mediaStoreAuthorization.value(),
  });
}

setGlobalOptions({ region, maxInstances, secrets: [mediaStoreAuthorization] });
onInit(getMediaStoreConfig);

export const {
  addProductImage,
  applyImport,
  applyLeadImport,
  assignQuoteNumber,
  cancelOrder,
  convertQuote,
  createUser,
  exportDeckPdf,
  exportDeckPptx,
  exportFigures,
  exportLeads,
  exportOrderPdf,
  exportOrders,
  exportProducts,
  exportQuotePdf,
  exportQuotes,
  exportRoomImage,
  findSimilarProducts,
  matchTile,
  ownSalesFigures,
  pipelineFigures,
  previewImport,
  previewLeadImport,
  recordSentQuote,
  refitSearchIndex,
  removeAttachmentFiles,
  removeDeckExports,
  removeQuotePdf,
  removeProductImage,
  renderRoom,
  salesFigures,
  saveCompanySettings,
  savePriceList,
  saveProduct,
  sendQuote,
  serveMedia,
  setFirstProductImage,
  setProductImageFace,
  setUserActive,
  updateOrder,
  updateUser,
  uploadCompanyLogo,
} = createFunctions({
  mediaStore: new HttpMediaStore(getMediaStoreConfig),
});
