import { boolean, string } from 'yup';
import { buildProductSchema } from '../../domain/catalogue/productSchemas.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import { idSchema } from '../requests/schemas.js';
import { buildChangesSchema, versionSchema } from '../requests/versions.js';

export const PRODUCT_FIELDS = buildProductSchema(DEFAULT_COMPANY_SETTINGS).fields;

export const SAVE_PRODUCT_FIELDS = {
  id: idSchema,
  expectedVersion: versionSchema,
  changes: buildChangesSchema(PRODUCT_FIELDS),
};

const PRODUCT_VERSION_FIELDS = { productId: idSchema, expectedVersion: versionSchema };

export const NEW_IMAGE_FIELDS = { ...PRODUCT_VERSION_FIELDS, imageBase64: string().required() };

export const STORED_IMAGE_FIELDS = { ...PRODUCT_VERSION_FIELDS, imageUrl: string().required() };

export const IMAGE_FACE_FIELDS = { ...STORED_IMAGE_FIELDS, isFace: boolean().required() };
