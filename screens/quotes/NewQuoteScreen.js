import { useState } from 'react';
import { NO_PRICE_LIST_MESSAGE } from '../../components/catalogue/PriceListSheet.js';
import { QuoteEditorScreen } from './QuoteEditorScreen.js';
import { DetailLayout, EmptyState, QueryBoundary } from '../../components/ui/index.js';
import { buildDraft } from '../../domain/quotes/quoteDrafts.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';

/** route.params may give the priceListId, and initialFields such as the client or lines priced from that list. */
export function NewQuoteScreen({ route }) {
  const { priceListId, initialFields } = route.params ?? {};
  const session = useSession();
  const { priceListsQuery, selectedPriceList, findValidPriceList } = usePriceLists();
  const priceList = priceListId ? findValidPriceList(priceListId) : selectedPriceList;
  const [initialDraft, setInitialDraft] = useState(null);

  if (initialDraft) return <QuoteEditorScreen initialDraft={initialDraft} isNew />;
  if (priceList) setInitialDraft({ ...buildDraft({ ...session, priceList }), ...initialFields });

  return (
    <DetailLayout title="New quote">
      <QueryBoundary query={priceListsQuery}>
        {() => <EmptyState icon="tag" title="No price list" message={NO_PRICE_LIST_MESSAGE} />}
      </QueryBoundary>
    </DetailLayout>
  );
}
