import { onDocumentDeleted } from 'firebase-functions/firestore';
import { createCallable } from '../requests/createCallable.js';
import { MEDIA_RUNTIME, TRIGGER_RUNTIME } from '../requests/runtimeOptions.js';
import { idSchema } from '../requests/schemas.js';
import { versionSchema } from '../requests/versions.js';
import { exportDeckPdf, exportDeckPptx } from './exportDeck.js';
import { removeDeckExports } from './removeDeckExports.js';

export const DECK_PATH = 'Deck/{deckId}';
const EXPORT_FIELDS = { deckId: idSchema, expectedVersion: versionSchema.optional() };
// An export holds several copies of up to 100 images in memory.
const EXPORT_RUNTIME = { ...MEDIA_RUNTIME, concurrency: 4 };

export function createDeckFunctions(services) {
  return {
    exportDeckPdf: createCallable(services, exportDeckPdf, EXPORT_FIELDS, EXPORT_RUNTIME),
    exportDeckPptx: createCallable(services, exportDeckPptx, EXPORT_FIELDS, EXPORT_RUNTIME),
    removeDeckExports: onDocumentDeleted({ ...TRIGGER_RUNTIME, document: DECK_PATH }, ({ params }) =>
      removeDeckExports(services, params.deckId),
    ),
  };
}
