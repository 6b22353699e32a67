import { buildQuoteLineSchema } from '../../domain/quotes/lineSchemas.js';
import { buildQuoteSchema } from '../../domain/quotes/quoteSchemas.js';
import { buildQuoteLine } from '../helpers/builders.js';

const VALID_INPUT = {
  method: 'area',
  priceField: 'discountPct',
  roomName: '',
  unit: 'm2',
  area: '20',
  wastePct: '10',
  discountPct: '0',
};

function validateLine(overrides, role = 'executive') {
  return buildQuoteLineSchema({
    line: buildQuoteLine(),
    role,
    locale: 'en-IN',
    overallDiscountPct: '0',
  }).validateSync({ ...VALID_INPUT, ...overrides });
}

test.each([
  ['area', '12,5', '12.5'],
  ['area', '1,200', '1200'],
  ['area', ' 100000 ', '100000'],
  ['wastePct', '30', '30'],
  ['wastePct', '', '0'],
  ['discountPct', '30.00', '30'],
])('reads %s %j as %s', (fieldName, text, expected) => {
  expect(validateLine({ [fieldName]: text })[fieldName]).toBe(expected);
});

test.each([
  ['area', '', 'Enter the area'],
  ['area', '0', 'Area must be more than 0'],
  ['area', '100000.01', 'The limit is 1,00,000 m²'],
  ['area', 'twenty', 'Enter a number'],
  ['wastePct', '30.01', 'The limit is 30%'],
  ['discountPct', '-1', 'Enter 0 or more'],
  ['discountPct', '2.125', 'Use up to 2 decimal places'],
  ['discountPct', '30.01', 'Your discount limit is 30%'],
])('rejects %s %j with "%s"', (fieldName, text, expectedMessage) => {
  expect(() => validateLine({ [fieldName]: text })).toThrow(expectedMessage);
});

test('applies the area limit after converting sq ft', () => {
  expect(validateLine({ unit: 'sqft', area: '1000000' }).area).toBe('1000000');
});

test('allows a partner a 50% discount', () => {
  expect(validateLine({ discountPct: '50' }, 'partner').discountPct).toBe('50');
});

describe('a quote whose highest line discount is 20%', () => {
  const schema = buildQuoteSchema({
    role: 'executive',
    locale: 'en-IN',
    currentDate: '2026-06-01',
    lineDiscountPct: '20',
  });
  const input = { leadId: 'lead-1', siteName: '', note: '', validUntil: '2027-06-01', discountPct: '12.5' };

  test('accepts a combined discount of exactly 30% and a validity of 365 days', () => {
    expect(schema.validateSync(input)).toEqual(input);
  });

  test.each([
    ['discountPct', '20', '20% and 20% overall make 36%. Your discount limit is 30%'],
    ['discountPct', 'ten', 'Enter a number'],
    ['validUntil', '2027-06-02', 'Choose a validity date within a year'],
  ])('rejects %s %j with "%s"', (fieldName, text, expectedMessage) => {
    expect(() => schema.validateSync({ ...input, [fieldName]: text })).toThrow(expectedMessage);
  });
});
