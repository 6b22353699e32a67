import { string } from 'yup';
import { MAX_NOTE_LENGTH } from '../../domain/limits.js';
import { ID_PATTERN } from '../../domain/mediaPaths.js';

export const idSchema = string().required().matches(ID_PATTERN);
export const reasonSchema = string().required().max(MAX_NOTE_LENGTH).matches(/\S/);
