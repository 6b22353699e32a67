import { QuoteScreen } from '../../../screens/quotes/QuoteScreen.js';
import { useGetQuoteQuery } from '../../../store/quoteApi.js';
import { renderScreen, screen } from '../../helpers/components/index.js';
import { buildQuoteRecord, buildQuoteServices } from '../../helpers/components/quoteScreen.js';

/** Mounts QuoteScreen once the cache holds the quote. */
function CachedQuoteScreen({ route }) {
  const { isSuccess } = useGetQuoteQuery({ quoteId: 'quote-1', ownerId: 'user-1' });
  return isSuccess && <QuoteScreen route={route} />;
}

test('the editor starts from the stored quote when the cache holds an older version', async () => {
  const getQuote = jest
    .fn()
    .mockResolvedValueOnce(buildQuoteRecord({ siteName: 'Lake House' }))
    .mockResolvedValue(buildQuoteRecord({ siteName: 'River House', version: 2 }));

  renderScreen(CachedQuoteScreen, {
    params: { quoteId: 'quote-1' },
    services: buildQuoteServices({ getQuote }),
  });

  expect(await screen.findByLabelText('Site')).toHaveDisplayValue('River House');
});
