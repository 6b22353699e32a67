import { useState } from 'react';
import { useOwnerFilter } from '../../components/account/useOwnerFilter.js';
import { ExportSheet } from '../../components/exports/ExportSheet.js';
import { QuoteCard } from '../../components/quotes/QuoteCard.js';
import {
  BrandHeader,
  ChipBar,
  ChipTabs,
  Column,
  EmptyState,
  PagedList,
  SearchField,
  useOpenSheet,
} from '../../components/ui/index.js';
import { formatCount } from '../../domain/common/formatting.js';
import { QUOTE_STATUS_LABELS } from '../../domain/quotes/quoteStatus.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useSession } from '../../hooks/useSession.js';
import { useCountQuotesQuery, useListQuotesInfiniteQuery } from '../../store/quoteApi.js';

const EMPTY_MESSAGES = {
  draft: 'Choose tiles, enter areas and share a PDF on the spot.',
  sent: 'Quotes you mark sent wait here for a reply.',
  approved: 'Approved quotes wait here to become orders.',
  ordered: 'Quotes that became orders appear here.',
  rejected: 'Quotes that a client turns down appear here.',
  expired: 'Quotes appear here when their validity date passes.',
};

function formatSubtitle(counts) {
  if (!counts) return 'Your quotations';
  return counts.awaitingReply === 0
    ? 'None awaiting a reply'
    : `${formatCount(counts.awaitingReply, 'quote')} awaiting a reply`;
}

export function QuotesScreen({ navigation }) {
  const openSheet = useOpenSheet();
  const { currentDate } = useSession();
  const [status, setStatus] = useState('draft');
  const { searchText, fieldProps, clearSearch } = useSearchText();
  const { ownerId, ownerChip } = useOwnerFilter();
  const countsQuery = useCountQuotesQuery({ ownerId, currentDate });
  const quotesQuery = useListQuotesInfiniteQuery(
    searchText ? { ownerId, searchText } : { ownerId, status, currentDate },
  );
  const newAction = { icon: 'plus', onPress: () => navigation.navigate('NewQuote') };
  const exportQuotes = () => openSheet(ExportSheet, { kind: 'quotes', ownerId });

  function selectStatus(value) {
    setStatus(value);
    clearSearch();
  }

  const emptyState = searchText ? (
    <EmptyState
      icon="search"
      title="No quotations match"
      message="Try another number, client, company or site."
      action={{ label: 'Clear', onPress: clearSearch }}
    />
  ) : (
    <EmptyState
      icon="file-text"
      title="No quotations yet"
      message={EMPTY_MESSAGES[status]}
      action={{ ...newAction, label: 'New quote' }}
    />
  );

  return (
    <Column fill>
      <BrandHeader
        title="Quotes"
        subtitle={formatSubtitle(countsQuery.currentData)}
        action={{ ...newAction, label: 'New' }}
      >
        <SearchField label="Search quotes" placeholder="Number, client or site" {...fieldProps} />
      </BrandHeader>
      <ChipBar action={{ icon: 'download', label: 'Export', onPress: exportQuotes }}>
        {ownerChip}
        {/* A search covers every status, so no tab is selected during one. */}
        <ChipTabs
          labelsByValue={QUOTE_STATUS_LABELS}
          countsByValue={countsQuery.currentData}
          value={searchText ? null : status}
          onChange={selectStatus}
        />
      </ChipBar>
      <PagedList
        key={status}
        query={quotesQuery}
        onRefresh={countsQuery.refetch}
        renderItem={(quote) => <QuoteCard quote={quote} isInStatusTab={!searchText} />}
        emptyState={emptyState}
      />
    </Column>
  );
}
