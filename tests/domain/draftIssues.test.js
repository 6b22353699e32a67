import { listDraftIssues, validateDiscounts } from '../../domain/quotes/draftIssues.js';
import { buildCompanySettings, buildProduct, buildQuote, buildQuoteLine } from '../helpers/builders.js';

function listIssues({ draft, product, company }) {
  return listDraftIssues(
    { ...buildQuote(), validUntil: '2027-01-24', lines: [buildQuoteLine()], ...draft },
    {
      productsById: new Map([['product-1', buildProduct(product)]]),
      company: buildCompanySettings(company),
      role: 'executive',
      currentDate: '2027-01-09',
    },
  );
}

test.each([
  ['executive', '30', '0', null],
  ['executive', '20', '12.5', null],
  ['partner', '20', '20', null],
  ['executive', '35', '0', 'Your discount limit is 30%'],
  ['partner', '0', '50.01', 'Your discount limit is 50%'],
  ['executive', '20', '20', '20% and 20% overall make 36%. Your discount limit is 30%'],
  ['executive', '16.34', '16.33', '16.34% and 16.33% overall make 30.01%. Your discount limit is 30%'],
  ['partner', '50', '50', '50% and 50% overall make 75%. Your discount limit is 50%'],
])(
  'validates the discounts of role %s, line %s and overall %s',
  (role, lineDiscountPct, overallDiscountPct, expected) => {
    expect(validateDiscounts({ lineDiscountPct, overallDiscountPct }, { role, locale: 'en-IN' })).toBe(
      expected,
    );
  },
);

test.each(['2027-01-09', '2028-01-09'])('finds no issue in a draft valid until %s', (validUntil) => {
  expect(listIssues({ draft: { validUntil } })).toEqual([]);
});

test.each(['2027-01-08', '2028-01-10', '2027-02-31'])('reports validUntil %s', (validUntil) => {
  expect(listIssues({ draft: { validUntil } })).toMatchObject([{ type: 'validity' }]);
});

test.each([
  ['inactive-product', { product: { active: false } }],
  ['packing', { product: { boxCoverageM2: '1.08' } }],
  ['packing', { product: { piecesPerBox: 3 } }],
  ['discount-limit', { draft: { discountPct: '31' } }],
])('reports %s on the line for %j', (type, overrides) => {
  expect(listIssues(overrides)).toEqual([
    { type, lineId: 'line-1', userMessage: expect.stringContaining('Statuario Gold') },
  ]);
});

test.each([
  { taxLabel: 'GST', taxRatePct: '28' },
  { taxLabel: 'VAT', taxRatePct: '18' },
  { taxLabel: null, taxRatePct: null },
])('reports a GST rate of 18 when the company has %j', (company) => {
  expect(listIssues({ draft: { taxLabel: 'GST', taxRatePct: '18' }, company })).toMatchObject([
    { type: 'tax' },
  ]);
});

test('reports a changed round-off setting', () => {
  expect(listIssues({ company: { isRoundOffEnabled: true } })).toMatchObject([{ type: 'tax' }]);
});
