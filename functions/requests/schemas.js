import { string } from 'yup';
import { ID_PATTERN } from '../../domain/mediaPaths.js';

export const idSchema = string().required().matches(ID_PATTERN);
