import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { validateNewLine } from '../../domain/quotes/quoteDrafts.js';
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

/** Closes with { draft, priceList }, where draft is a stored draft, or null for a new quote. product is optional. */
export function DraftPickerSheet({ product, subtitle = product.name, onClose }) {
  const { user, currentDate } = useSession();
  const { priceListsQuery, selectedPriceList, findValidPriceList } = usePriceLists();
  const draftsQuery = useListQuotesInfiniteQuery({ ownerId: user.id, status: 'draft', currentDate });
  const newQuoteError = selectedPriceList
    ? validateNewLine({ lineCount: 0, priceList: selectedPriceList, product })
    : NO_PRICE_LIST_MESSAGE;

  function renderDraft(quote) {
    const lineCount = quote.lineIds.length;
    const priceList = findValidPriceList(quote.priceListId);
    const validationError = validateNewLine({ lineCount, priceList, product, currency: quote.currency });
    return (
      <ListRow
        title={quote.clientName}
        titleColor={validationError ? 'secondaryText' : 'text'}
        subtitle={
          validationError ?? joinDetails(quote.siteName || quote.number, formatCount(lineCount, 'product'))
        }
        leading={<Avatar name={quote.clientName} />}
        trailing={!validationError && <Chevron />}
        disabled={validationError !== null}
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
        <EmptyState icon="file-text" title="No drafts" message="Start a new quote instead." isCompact />
      }
    />
  );

  return (
    <Sheet
      title="Add to quote"
      subtitle={subtitle}
      listHeight={SHORT_LIST_HEIGHT}
      errorMessage={priceListsQuery.data && newQuoteError}
      footer={
        <Button
          label="New quote"
          icon="plus"
          fill
          isDisabled={newQuoteError !== null}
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
