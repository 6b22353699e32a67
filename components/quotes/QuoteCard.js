import { useNavigation } from '@react-navigation/native';
import { QuoteStatusBadge } from './QuoteStatusBadge.js';
import { SalesDocumentCard } from './SalesDocumentCard.js';

export function QuoteCard({ quote }) {
  const navigation = useNavigation();
  return (
    <SalesDocumentCard
      record={quote}
      badge={<QuoteStatusBadge quote={quote} />}
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
    />
  );
}
