import { priceListDetailsSchema } from '../../domain/catalogue/priceListSchemas.js';
import { cancellationSchema } from '../../domain/orders/orderSchemas.js';
import { COMPANY_SETTINGS_FIELDS } from '../../functions/company/companyFields.js';
import { createThumbnail } from '../../functions/media/images.js';
import { PRODUCT_FIELDS } from '../../functions/products/productFields.js';
import { NEW_USER_FIELDS } from '../../functions/users/userFields.js';
import { createImage } from '../helpers/images.js';

const companyFields = COMPANY_SETTINGS_FIELDS.changes.resolve({ value: { name: '', quoteTerms: '' } }).fields;

test.each([
  ['a product name', 200, PRODUCT_FIELDS.name],
  ['a price list name', 200, priceListDetailsSchema.fields.name],
  ['a user name', 200, NEW_USER_FIELDS.name],
  ['a company name', 200, companyFields.name],
  ['quote terms', 5000, companyFields.quoteTerms],
  ['a cancellation reason', 5000, cancellationSchema.fields.reason],
])('accepts %s of %i characters and refuses one more', (_, maxLength, schema) => {
  expect(schema.isValidSync('क'.repeat(maxLength))).toBe(true);
  expect(schema.isValidSync('क'.repeat(maxLength + 1))).toBe(false);
});

test('decodes an image of 50,000,000 pixels', async () => {
  const image = await createImage({ width: 10_000, height: 5000 });

  await expect(createThumbnail(image)).resolves.toBeDefined();
});

test('refuses an image of 50,000,001 pixels', async () => {
  const image = await createImage({ width: 14_041, height: 3561 });

  await expect(createThumbnail(image)).rejects.toThrow('exceeds pixel limit');
});
