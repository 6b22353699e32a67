import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAttachmentFunctions } from './attachments/index.js';
import { createCompanyFunctions } from './company/index.js';
import { createDeckFunctions } from './decks/index.js';
import { createExportFunctions } from './exports/index.js';
import { createFigureFunctions } from './figures/index.js';
import { createImportFunctions } from './imports/index.js';
import { createLeadFunctions } from './leads/index.js';
import { createMediaFunctions } from './media/index.js';
import { createOrderFunctions } from './orders/index.js';
import { createPipelineFunctions } from './pipeline/index.js';
import { createPriceListFunctions } from './priceLists/index.js';
import { createProductFunctions } from './products/index.js';
import { createQuoteFunctions } from './quotes/index.js';
import { createRoomFunctions } from './rooms/index.js';
import { createSearchFunctions } from './search/index.js';
import { createUserFunctions } from './users/index.js';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions({ mediaStore }) {
  const app = initializeApp();
  const services = { firestore: getFirestore(app), auth: getAuth(app), mediaStore };

  return {
    ...createAttachmentFunctions(services),
    ...createCompanyFunctions(services),
    ...createDeckFunctions(services),
    ...createExportFunctions(services),
    ...createFigureFunctions(services),
    ...createImportFunctions(services),
    ...createLeadFunctions(services),
    ...createMediaFunctions(services),
    ...createOrderFunctions(services),
    ...createPipelineFunctions(services),
    ...createPriceListFunctions(services),
    ...createProductFunctions(services),
    ...createQuoteFunctions(services),
    ...createRoomFunctions(services),
    ...createSearchFunctions(services),
    ...createUserFunctions(services),
  };
}
