import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { findAddLineRefusal } from '../../domain/quotes/quoteDrafts.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { useListQuotesInfiniteQuery } from '../../store/quoteApi.js';
import { NO_PRICE_LIST_MESSAGE } from '../catalogue/PriceListSheet.js';
import {
  Avatar,
  Button,
  Chevron,
  EmptyState,
  ListRow,
  PagedList,
  QueryBoundary,
  Sheet,
  SHORT_LIST_HEIGHT,
} from '../ui/index.js';

/** Closes with { draft, priceList }, where draft is a stored draft, or null for a new quote. */
export function DraftPickerSheet({ product, onClose }) {
  const { user, currentDate } = useSession();
  const { priceListsQuery, selectedPriceList, findValidPriceList } = usePriceLists();
  const draftsQuery = useListQuotesInfiniteQuery({ ownerId: user.id, status: 'draft', currentDate });
  const newQuoteRefusal = selectedPriceList
    ? findAddLineRefusal({ lineCount: 0, priceList: selectedPriceList, product })
    : NO_PRICE_LIST_MESSAGE;

  function renderDraft(quote) {
    const lineCount = quote.lineIds.length;
    const priceList = findValidPriceList(quote.priceListId);
    const refusal = findAddLineRefusal({ lineCount, priceList, product });
    return (
      <ListRow
        title={quote.clientName}
        titleColor={refusal ? 'secondaryText' : 'text'}
        subtitle={refusal ?? joinDetails(quote.siteName || quote.number, formatCount(lineCount, 'product'))}
        leading={<Avatar name={quote.clientName} />}
        trailing={!refusal && <Chevron />}
        disabled={refusal !== null}
        onPress={() => onClose({ draft: quote, priceList })}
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
      errorMessage={priceListsQuery.data && newQuoteRefusal}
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
        {() => draftList}
      </QueryBoundary>
    </Sheet>
  );
}
