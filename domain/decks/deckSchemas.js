import { object } from 'yup';
import { buildRequiredTextSchema, buildTextSchema } from '../common/fields.js';
import { MAX_NOTE_LENGTH } from '../common/limits.js';

export const deckDetailsSchema = object({ title: buildRequiredTextSchema('Enter a title') });

export const deckNoteSchema = object({ note: buildTextSchema(MAX_NOTE_LENGTH) });
