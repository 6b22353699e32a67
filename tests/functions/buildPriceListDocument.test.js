import { buildPriceListDocument } from '../../functions/priceLists/buildPriceListDocument.js';
import { buildPriceList } from '../helpers/builders.js';

test.each([
  ['Asia/Kolkata', '2026-02-28T18:30:00Z', '2026-06-15T18:30:00Z'],
  ['America/New_York', '2026-03-01T05:00:00Z', '2026-06-16T04:00:00Z'],
])('covers whole days in %s', (timeZone, startsAt, endsAt) => {
  const priceList = buildPriceList({ validFrom: '2026-03-01', validTo: '2026-06-15' });

  expect(buildPriceListDocument(priceList, timeZone)).toMatchObject({
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
  });
});

test('has no endsAt without a validTo', () => {
  expect(buildPriceListDocument(buildPriceList({ validTo: null }), 'UTC').endsAt).toBeNull();
});
