import { array, boolean } from 'yup';
import { MAX_LIST_ITEM_COUNT } from '../../domain/common/limits.js';
import { buildUserSchema } from '../../domain/company/accountSchemas.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import { idSchema } from '../requests/schemas.js';

const { email, ...profileFields } = buildUserSchema(DEFAULT_COMPANY_SETTINGS).fields;

export const USER_PROFILE_FIELDS = {
  ...profileFields,
  id: idSchema,
  priceListIds: array(idSchema).required().max(MAX_LIST_ITEM_COUNT),
};

export const NEW_USER_FIELDS = { ...USER_PROFILE_FIELDS, email };

export const USER_ACTIVE_FIELDS = { id: idSchema, active: boolean().required() };
