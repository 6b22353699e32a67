import { array, string } from 'yup';
import { LEAD_IMPORT_BATCH_SIZE, LEAD_IMPORT_FIELDS } from '../../domain/crm/leadImport.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { IMPORT_RUNTIME } from '../imports/index.js';
import { createCallable } from '../requests/createCallable.js';
import { DEFAULT_RUNTIME } from '../requests/runtimeOptions.js';
import { buildSheetFields } from '../requests/schemas.js';
import { applyLeadImport } from './applyLeadImport.js';
import { buildImportedLeadSchema } from './parseLeadRow.js';
import { previewLeadImport } from './previewLeadImport.js';

const PREVIEW_FIELDS = buildSheetFields(Object.keys(LEAD_IMPORT_FIELDS));

// The preview has already given each phone its country code.
const leadSchema = buildImportedLeadSchema({ phoneCountry: null })
  .shape({ status: string().required().oneOf(Object.keys(LEAD_STATUS_LABELS)) })
  .noUnknown();

const APPLY_FIELDS = { leads: array(leadSchema.required()).required().max(LEAD_IMPORT_BATCH_SIZE) };

export function createLeadFunctions(services) {
  return {
    applyLeadImport: createCallable(services, applyLeadImport, APPLY_FIELDS, DEFAULT_RUNTIME),
    previewLeadImport: createCallable(services, previewLeadImport, PREVIEW_FIELDS, IMPORT_RUNTIME),
  };
}
