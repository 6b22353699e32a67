import { formatCount, joinDetails } from '../../domain/formatting.js';
import { findAddLineRefusal } from '../../domain/quoteDrafts.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { useLazyGetQuoteQuery, useListQuotesInfiniteQuery } from '../../store/quoteApi.js';
import { NO_PRICE_LIST_MESSAGE } from '../catalogue/PriceListSheet.js';
import {
  Avatar,
  Button,
  Chevron,
  EmptyState,
  ListRow,
  LoadingState,
  PagedList,
  QueryBoundary,
  Sheet,
  SHORT_LIST_HEIGHT,
  useAsyncAction,
} from '../ui/index.js';

/** Closes with { draft, priceList }, where draft is a stored draft with its lines, or null for a new quote. */
export function DraftPickerSheet({ product, onClose }) {
  const { user, currentDate } = useSession();
  const { priceListsQuery, selectedPriceList, findValidPriceList } = usePriceLists();
  const draftsQuery = useListQuotesInfiniteQuery({ ownerId: user.id, status: 'draft', currentDate });
  const [getQuote] = useLazyGetQuoteQuery();
  const selection = useAsyncAction(async (quote) => {
    const draft = await getQuote({ quoteId: quote.id, ownerId: user.id }).unwrap();
    onClose({ draft, priceList: findValidPriceList(quote.priceListId) });
  });
  const newQuoteRefusal = selectedPriceList
    ? findAddLineRefusal({ lineCount: 0, priceList: selectedPriceList, product })
    : NO_PRICE_LIST_MESSAGE;

  function renderDraft(quote) {
    const lineCount = quote.lineIds.length;
    const refusal = findAddLineRefusal({
      lineCount,
      priceList: findValidPriceList(quote.priceListId),
      product,
    });
    return (
      <ListRow
        title={quote.clientName}
        titleColor={refusal ? 'secondaryText' : 'text'}
        subtitle={refusal ?? joinDetails(quote.siteName || quote.number, formatCount(lineCount, 'product'))}
        leading={<Avatar name={quote.clientName} />}
        trailing={!refusal && <Chevron />}
        disabled={refusal !== null}
        onPress={() => selection.run(quote)}
      />
    );
  }

  const draftList = (
    <PagedList
      query={draftsQuery}
      renderItem={renderDraft}
      isInSheet
      emptyState={
        <EmptyState
          icon="file-text"
          title="No drafts"
          message="Start a new quote with this tile."
          isCompact
        />
      }
    />
  );

  return (
    <Sheet
      title="Add to quote"
      subtitle={product.name}
      listHeight={SHORT_LIST_HEIGHT}
      errorMessage={selection.errorMessage ?? (priceListsQuery.data && newQuoteRefusal)}
      footer={
        <Button
          label="New quote"
          icon="plus"
          fill
          isDisabled={newQuoteRefusal !== null}
          onPress={() => onClose({ draft: null, priceList: selectedPriceList })}
        />
      }
    >
      <QueryBoundary query={priceListsQuery} isCompact>
        {() => (selection.isPending ? <LoadingState /> : draftList)}
      </QueryBoundary>
    </Sheet>
  );
}
