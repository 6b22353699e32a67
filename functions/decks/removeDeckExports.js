import { splitIntoChunks } from '../../domain/common/arrays.js';
import { buildDeckExportPath } from '../../domain/media/mediaPaths.js';
import { findRecord } from '../records.js';

const EXPORT_EXTENSIONS = ['pdf', 'pptx'];
const MAX_CONCURRENT_REMOVAL_COUNT = 20;

/** Handles the deletion of a Deck. A deck that another device has since saved again keeps its files. */
export async function removeDeckExports({ firestore, mediaStore }, deckId) {
  if (await findRecord({ firestore }, 'Deck', deckId)) return;
  // A MediaStore cannot list files, and any user may have exported the deck as a super admin.
  const userReferences = await firestore.collection('User').listDocuments();
  const urls = userReferences.flatMap(({ id: userId }) =>
    EXPORT_EXTENSIONS.map((extension) => buildDeckExportPath(userId, deckId, extension)),
  );
  for (const urlChunk of splitIntoChunks(urls, MAX_CONCURRENT_REMOVAL_COUNT)) {
    await Promise.all(urlChunk.map((url) => mediaStore.remove(url)));
  }
}
