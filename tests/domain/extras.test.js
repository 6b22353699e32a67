import { buildCompanySchema } from '../../domain/company/companySchemas.js';
import { calculateSuggestedQuantity, isValidExtra } from '../../domain/quotes/extras.js';
import { buildExtraPresetSchema, buildExtraSchema } from '../../domain/quotes/extraSchemas.js';
import { buildQuoteLine } from '../helpers/builders.js';

const EXTRA = { id: 'extra-1', name: 'Tile adhesive', quantity: '17', unit: 'bags', rate: '420.00' };
const PRESET = {
  id: 'preset-1',
  name: 'Grout',
  unit: 'kg',
  rate: '90.00',
  currency: 'INR',
  coverage: { area: '1.125', unit: 'm2' },
};

test.each([
  ['0', '0.00'],
  ['1,250.5', '1250.50'],
])('casts the rate %j to %s', (rate, expected) => {
  expect(buildExtraSchema({ locale: 'en-IN' }).validateSync({ ...EXTRA, rate }).rate).toBe(expected);
});

test.each([
  [{ rate: '-1' }, 'Enter 0 or more'],
  [{ rate: '1.005' }, 'Use up to 2 decimal places'],
  [{ rate: '' }, 'Enter a rate'],
  [{ quantity: '0' }, 'Enter more than 0'],
  [{ name: ' ' }, 'Enter a name'],
])('rejects %j with "%s"', (overrides, message) => {
  expect(() => buildExtraSchema({ locale: 'en-IN' }).validateSync({ ...EXTRA, ...overrides })).toThrow(
    message,
  );
});

test.each([
  [EXTRA, true],
  [null, false],
  ['freight', false],
  [{ ...EXTRA, rate: '420' }, false],
  [{ ...EXTRA, rate: '-420.00' }, false],
  [{ ...EXTRA, quantity: 17 }, false],
  [{ ...EXTRA, amount: '1.00' }, false],
])('isValidExtra(%j) is %s', (extra, expected) => {
  expect(isValidExtra(extra)).toBe(expected);
});

test.each([
  [{ area: '4.5', unit: 'm2' }, '5'],
  [{ area: '5', unit: 'm2' }, '4'],
  [{ area: '100', unit: 'sqft' }, '3'],
  [null, null],
])('a coverage of %j suggests %j for 20 m² with an alternative', (coverage, expected) => {
  const lines = [buildQuoteLine(), buildQuoteLine({ id: 'line-2', alternativeToLineId: 'line-1' })];

  expect(calculateSuggestedQuantity({ coverage }, lines)).toBe(expected);
});

test('a preset with an empty rate and coverage stores null for both, and no currency', () => {
  const input = { ...PRESET, rate: '', coverage: { area: '', unit: 'm2' } };

  expect(buildExtraPresetSchema({ locale: 'en-IN' }).validateSync(input)).toEqual({
    ...PRESET,
    rate: null,
    currency: null,
    coverage: null,
  });
});

test('the company form does not reread a stored preset with a decimal comma', () => {
  const schema = buildCompanySchema({ locale: 'de-DE' }).pick(['extraPresets']);

  expect(schema.validateSync({ extraPresets: [PRESET] })).toEqual({ extraPresets: [PRESET] });
});

test.each([{ currency: null }, { rate: '-1.00' }, { coverage: { area: '0', unit: 'm2' } }])(
  'the company settings reject a preset with %j',
  (overrides) => {
    const schema = buildCompanySchema({ locale: 'en-IN' }).fields.extraPresets;

    expect(schema.isValidSync([{ ...PRESET, ...overrides }])).toBe(false);
  },
);
