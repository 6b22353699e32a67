import { HttpsError } from 'firebase-functions/https';
import { formatFileSize } from '../../domain/common/formatting.js';
import { MAX_FILE_SIZE_BYTES } from '../../domain/common/limits.js';
import { buildFileName } from '../../domain/media/fileNames.js';
import { FILE_TYPES } from '../../domain/media/fileTypes.js';
import { buildWorkbookPath } from '../../domain/media/mediaPaths.js';

/** Stores sheets, as renderWorkbook takes them, as the caller's workbook of that kind. Returns { url, fileName }. */
export async function saveWorkbook({ mediaStore, caller }, { kind, title, sheets }) {
  // Loaded on demand, so that other functions start without the library.
  const { renderWorkbook } = await import('./renderWorkbook.js');
  const bytes = await renderWorkbook(sheets);
  if (bytes.length > MAX_FILE_SIZE_BYTES) {
    throw new HttpsError(
      'failed-precondition',
      `sizeBytes ${bytes.length} exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`,
      {
        userMessage: `This export is over ${formatFileSize(MAX_FILE_SIZE_BYTES)}. Choose a shorter period or one person.`,
      },
    );
  }
  const { url } = await mediaStore.put(
    { bytes, contentType: FILE_TYPES.xlsx.mimeType },
    buildWorkbookPath(caller.id, kind),
  );
  return { url, fileName: buildFileName(title, 'xlsx') };
}
