import { createAdminCallable } from '../requests/createCallable.js';
import { applyImport } from './applyImport.js';
import { APPLY_IMPORT_FIELDS, PREVIEW_IMPORT_FIELDS } from './importFields.js';
import { previewImport } from './previewImport.js';

// A request holds a whole workbook and the catalogue in memory.
export const IMPORT_RUNTIME = { memory: '2GiB', timeoutSeconds: 120, concurrency: 2 };

export function createImportFunctions(services) {
  return {
    previewImport: createAdminCallable(services, previewImport, PREVIEW_IMPORT_FIELDS, IMPORT_RUNTIME),
    applyImport: createAdminCallable(services, applyImport, APPLY_IMPORT_FIELDS, IMPORT_RUNTIME),
  };
}
