import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { onInit } from 'firebase-functions/core';
import { FUNCTIONS_REGION } from '../domain/common/functionsRegion.js';
import { createFunctions } from './createFunctions.js';
import { HttpMediaStore, validateMediaStoreConfig } from './media/HttpMediaStore.js';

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

setGlobalOptions({ region: FUNCTIONS_REGION, secrets: [mediaStoreAuthorization] });
onInit(getMediaStoreConfig);

export const {
  addProductImage,
  applyImport,
  assignQuoteNumber,
  cancelOrder,
  convertQuote,
  createUser,
  exportDeckPdf,
  exportDeckPptx,
  exportOrderPdf,
  exportQuotePdf,
  findSimilarProducts,
  matchTile,
  previewImport,
  recordSentQuote,
  refitSearchIndex,
  removeDeckExports,
  removeQuotePdf,
  removeProductImage,
  salesFigures,
  saveCompanySettings,
  savePriceList,
  saveProduct,
  sendQuote,
  serveMedia,
  setFirstProductImage,
  setUserActive,
  updateUser,
} = createFunctions({
  mediaStore: new HttpMediaStore(getMediaStoreConfig),
});
