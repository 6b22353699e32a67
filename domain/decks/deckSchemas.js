import { object } from 'yup';
import { MAX_NOTE_LENGTH } from '../common/limits.js';
import { buildTextSchema } from '../common/fields.js';

export const deckDetailsSchema = object({ title: buildTextSchema().required('Enter a title') });

export const deckNoteSchema = object({ note: buildTextSchema(MAX_NOTE_LENGTH) });
