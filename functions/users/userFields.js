import { array, boolean } from 'yup';
import { MAX_LIST_ITEM_COUNT } from '../../domain/common/limits.js';
import { buildUserSchema } from '../../domain/company/accountSchemas.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import { idSchema } from '../requests/schemas.js';
import { buildChangesSchema, versionSchema } from '../requests/versions.js';

const { email, ...formFields } = buildUserSchema(DEFAULT_COMPANY_SETTINGS).fields;
const profileFields = { ...formFields, priceListIds: array(idSchema).required().max(MAX_LIST_ITEM_COUNT) };
const keyFields = { id: idSchema, expectedVersion: versionSchema };

export const NEW_USER_FIELDS = { ...profileFields, id: idSchema, email };

export const USER_CHANGE_FIELDS = {
  ...keyFields,
  changes: buildChangesSchema({ ...profileFields, email: email.lowercase() }),
};

export const USER_ACTIVE_FIELDS = { ...keyFields, active: boolean().required() };
