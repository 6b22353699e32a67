import { array, string } from 'yup';
import { buildProductSchema } from '../../domain/catalogue/productSchemas.js';
import { MAX_PRODUCT_IMAGE_COUNT } from '../../domain/common/limits.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import { idSchema } from '../requests/schemas.js';

export const PRODUCT_FIELDS = { ...buildProductSchema(DEFAULT_COMPANY_SETTINGS).fields, id: idSchema };

export const NEW_IMAGE_FIELDS = { productId: idSchema, imageBase64: string().required() };

export const IMAGE_LIST_FIELDS = {
  productId: idSchema,
  imageUrls: array(string().required())
    .required()
    .max(MAX_PRODUCT_IMAGE_COUNT)
    .test(
      'distinct',
      'imageUrls has duplicates',
      (imageUrls) => new Set(imageUrls).size === imageUrls.length,
    ),
};
