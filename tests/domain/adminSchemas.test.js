import {
  buildAdjustmentSchema,
  buildPriceSchema,
  priceListDetailsSchema,
} from '../../domain/catalogue/priceListSchemas.js';
import { buildProductSchema } from '../../domain/catalogue/productSchemas.js';
import { buildCompanySchema } from '../../domain/company/companySchemas.js';

const SCHEMAS_BY_FIELD = {
  ...buildCompanySchema({ locale: 'en-IN' }).fields,
  ...buildProductSchema({ locale: 'en-IN' }).fields,
  currency: priceListDetailsSchema.fields.currency,
  price: buildPriceSchema('en-IN'),
  changePct: buildAdjustmentSchema('en-IN'),
};

test.each([
  ['price', '', null],
  ['price', '999999999999.99', '999999999999.99'],
  ['boxCoverageM2', '1.4400', '1.44'],
  ['piecesPerBox', '1,200', 1200],
  ['taxRatePct', '18.00', '18'],
  ['currency', ' inr', 'INR'],
  ['regions', 'West\n\n South \nWest', ['West', 'South']],
])('casts %s %j to %j', (fieldName, text, expected) => {
  expect(SCHEMAS_BY_FIELD[fieldName].validateSync(text)).toEqual(expected);
});

test.each([
  ['price', 'Enter more than 0', '0'],
  ['price', 'This number is too large', '1000000000000'],
  ['boxCoverageM2', 'The limit is 1,000', '1000000000'],
  ['piecesPerBox', 'Required', ' '],
  ['piecesPerBox', 'Enter a number', 'two'],
  ['currency', 'Use a code like INR or USD', 'ZZZ'],
  ['phoneCountry', 'This country isn’t known.', 'AQ'],
  ['piecesPerBox', 'Enter a whole number', '2.5'],
  ['changePct', 'Enter more than 0 and less than 100', '100'],
  ['defaultValidityDays', 'Enter 1 to 365', '366'],
  ['lossReasons', 'Use 20 lines or fewer', [...Array(21).keys()].join('\n')],
  ['regions', 'Use 200 lines or fewer', [...Array(201).keys()].join('\n')],
  ['regions', 'Use 200 characters or fewer on each line', 'a'.repeat(201)],
])('rejects an invalid %s with "%s"', (fieldName, message, text) => {
  expect(() => SCHEMAS_BY_FIELD[fieldName].validateSync(text)).toThrow(message);
});

test.each([
  [null, true],
  ['2027-04-01', true],
  ['2027-03-31', false],
])('the validity of a price list from 2027-04-01 to %s is %s', (validTo, expected) => {
  const details = { name: 'Retail', currency: 'INR', validFrom: '2027-04-01', validTo };

  expect(priceListDetailsSchema.isValidSync(details)).toBe(expected);
});
