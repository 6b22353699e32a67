import { array, boolean, number, object, string } from 'yup';
import { MAX_PRODUCT_IMAGE_COUNT } from '../../domain/common/limits.js';
import { idSchema, nameSchema, textSchema } from '../requests/schemas.js';

// A quote line copies boxCoverageM2, and firestore.rules requires this form there.
const POSITIVE_DECIMAL_PATTERN = /^(?!0$)(0|[1-9]\d{0,8})(\.\d{0,11}[1-9])?$/;

const positiveIntegerSchema = number().required().integer().positive().max(Number.MAX_SAFE_INTEGER);

export const PRODUCT_FIELDS = {
  id: idSchema,
  code: nameSchema.trim(),
  name: nameSchema,
  brand: nameSchema,
  finish: textSchema,
  sizeMm: object({ w: positiveIntegerSchema, h: positiveIntegerSchema }).required().noUnknown(),
  colour: textSchema,
  boxCoverageM2: string().required().matches(POSITIVE_DECIMAL_PATTERN),
  piecesPerBox: positiveIntegerSchema,
  active: boolean().required(),
};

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
