import { array, boolean, string } from 'yup';
import { ROLE_LABELS } from '../../domain/company/roles.js';
import { idSchema, nameSchema, textSchema } from '../requests/schemas.js';

const MAX_ASSIGNED_PRICE_LIST_COUNT = 200;

export const USER_PROFILE_FIELDS = {
  id: idSchema,
  name: nameSchema,
  phone: textSchema.nullable(),
  role: string().required().oneOf(Object.keys(ROLE_LABELS)),
  region: textSchema,
  priceListIds: array(idSchema).required().max(MAX_ASSIGNED_PRICE_LIST_COUNT),
};

export const NEW_USER_FIELDS = { ...USER_PROFILE_FIELDS, email: nameSchema.email() };

export const USER_ACTIVE_FIELDS = { id: idSchema, active: boolean().required() };
