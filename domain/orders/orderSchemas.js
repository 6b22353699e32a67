import { object } from 'yup';
import { buildRequiredTextSchema } from '../common/fields.js';
import { MAX_NOTE_LENGTH } from '../common/limits.js';

export const cancellationSchema = object({
  reason: buildRequiredTextSchema('Enter a reason', MAX_NOTE_LENGTH),
});
