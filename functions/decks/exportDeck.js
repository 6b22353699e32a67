import { HttpsError } from 'firebase-functions/https';
import { buildFileName } from '../../domain/media/fileNames.js';
import { MAX_FILE_SIZE_BYTES } from '../../domain/common/limits.js';
import { buildDeckExportPath, parseMediaPath } from '../../domain/media/mediaPaths.js';
import { findRecord } from '../records.js';
import { requireVersion } from '../requests/versions.js';
import { getDeckContent } from './deckContent.js';

/** removeDeckExports may have run before the file at url was stored. */
async function discardExportIfDeleted(context, deckId, url) {
  if (await findRecord(context, 'Deck', deckId)) return;
  await context.mediaStore.remove(url);
  throw new HttpsError('not-found', `Deck ${deckId} was deleted during export`, {
    userMessage: 'This deck has just been deleted.',
  });
}

async function exportDeck(context, { deckId, expectedVersion }, extension, renderDeck) {
  const content = await getDeckContent(context, deckId);
  if (expectedVersion !== undefined) requireVersion('Deck', content.deck, expectedVersion);
  const { renderDeckRooms } = await import('./deckRooms.js');
  const bytes = await renderDeck(await renderDeckRooms(context, content));
  if (bytes.length > MAX_FILE_SIZE_BYTES) {
    throw new HttpsError(
      'failed-precondition',
      `sizeBytes ${bytes.length} exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`,
      {
        userMessage: 'This deck is too large to export. Shorten its notes or split it in two.',
      },
    );
  }
  // The file belongs to the caller, because a super admin's export may show prices that the owner cannot read.
  const mediaPath = buildDeckExportPath(context.caller.id, deckId, extension);
  const { contentType } = parseMediaPath(mediaPath);
  const { url } = await context.mediaStore.put({ bytes, contentType }, mediaPath);
  await discardExportIfDeleted(context, deckId, url);
  return { url, fileName: buildFileName(content.deck.title, extension) };
}

// Each renderer is imported on first use, so that other functions start without loading its library.

export async function exportDeckPdf(context, input) {
  const { renderDeckPdf } = await import('./renderDeckPdf.js');
  return exportDeck(context, input, 'pdf', renderDeckPdf);
}

export async function exportDeckPptx(context, input) {
  const { renderDeckPptx } = await import('./renderDeckPptx.js');
  return exportDeck(context, input, 'pptx', renderDeckPptx);
}
