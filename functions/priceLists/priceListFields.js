import { object } from 'yup';
import { isUnitPrice, priceListDetailsSchema } from '../../domain/catalogue/priceListSchemas.js';
import { buildFieldTest } from '../../domain/common/fields.js';
import { MAX_PRICE_DIGIT_COUNT } from '../../domain/common/limits.js';
import { idSchema, isDocumentId } from '../requests/schemas.js';

const PRICE_MESSAGE = `Each price must be more than 0, with up to ${MAX_PRICE_DIGIT_COUNT} digits and 2 decimals.`;

function arePriceChangesValid(priceChanges) {
  return Object.entries(priceChanges).every(
    ([productId, price]) => isDocumentId(productId) && (price === null || isUnitPrice(price)),
  );
}

export const PRICE_LIST_FIELDS = {
  ...priceListDetailsSchema.fields,
  id: idSchema,
  priceChanges: object()
    .required()
    .test(buildFieldTest('prices', arePriceChangesValid, PRICE_MESSAGE)),
};
