import { useState } from 'react';
import { QuoteCard } from '../../components/quotes/QuoteCard.js';
import { BrandHeader, Chip, ChipBar, Column, EmptyState, PagedList } from '../../components/ui/index.js';
import { QUOTE_STATUS_LABELS } from '../../domain/quoteStatus.js';
import { useSession } from '../../hooks/useSession.js';
import { useListQuotesInfiniteQuery } from '../../store/quoteApi.js';

export function QuotesScreen({ navigation }) {
  const { user, currentDate } = useSession();
  const [status, setStatus] = useState('draft');
  const quotesQuery = useListQuotesInfiniteQuery({ ownerId: user.id, status, currentDate });
  const createQuote = () => navigation.navigate('NewQuote');

  return (
    <Column fill>
      <BrandHeader
        title="Quotes"
        subtitle="Your quotations"
        action={{ label: 'New', icon: 'plus', onPress: createQuote }}
      />
      <ChipBar>
        {Object.entries(QUOTE_STATUS_LABELS).map(([value, label]) => (
          <Chip
            key={value}
            role="tab"
            aria-selected={value === status}
            label={label}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipBar>
      <PagedList
        key={status}
        query={quotesQuery}
        renderItem={(quote) => <QuoteCard quote={quote} />}
        emptyState={
          <EmptyState
            icon="file-text"
            title="No quotations yet"
            message="Choose tiles, enter areas and share a PDF on the spot."
            action={{ label: 'New quote', icon: 'plus', onPress: createQuote }}
          />
        }
      />
    </Column>
  );
}
