import { verifyQuote } from '../../functions/quotes/verifyQuote.js';
import { firestore, resetBackend, seedDocuments } from '../helpers/backend.js';
import { buildProduct, buildQuote, buildQuoteLine } from '../helpers/builders.js';

beforeEach(resetBackend);

async function verifyConvertedArea(areaM2) {
  const lines = [buildQuoteLine({ areaM2, measurement: { unit: 'sqft', area: '155.0001', surfaces: [] } })];
  await seedDocuments('Product', [buildProduct()]);
  await seedDocuments('QuoteLine', lines);
  return verifyQuote({ firestore }, buildQuote({ lines }));
}

test('accepts the exact conversion of an area entered with four decimals', async () => {
  const { lines } = await verifyConvertedArea('14.399980490304');

  expect(lines).toMatchObject([{ areaM2: '14.399980490304', boxes: 11 }]);
});

test('rejects a rounded conversion', async () => {
  await expect(verifyConvertedArea('14.4')).rejects.toThrow('has areaM2 14.4, expected 14.399980490304');
});
