import { useNavigation } from '@react-navigation/native';
import { formatPrice, joinDetails } from '../../domain/common/formatting.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useSession } from '../../hooks/useSession.js';
import { Thumbnail } from '../media/MediaImage.js';
import { ValidityBadge } from '../quotes/QuoteCard.js';
import { Avatar, Badge } from '../ui/index.js';
import { AgendaCard } from './AgendaCard.js';

export function QuoteStepCard({ quote }) {
  const navigation = useNavigation();
  const { locale } = useSession().company;
  const product = useProductsById().get(quote.previewProductIds[0]);

  return (
    <AgendaCard
      picture={<Thumbnail url={product?.thumbnailUrl} size={40} />}
      title={quote.siteName || quote.clientName}
      subtitle={joinDetails(quote.number, formatPrice(quote.amountPayable, quote.currency, locale))}
      badge={
        quote.status === 'approved' ? (
          <Badge tone="success" label="Approved, no order yet" />
        ) : (
          <ValidityBadge validUntil={quote.validUntil} />
        )
      }
      client={{ id: quote.leadId, name: quote.clientName }}
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
    />
  );
}

export function LeadStepCard({ lead }) {
  const navigation = useNavigation();

  return (
    <AgendaCard
      picture={<Avatar name={lead.name} />}
      title={lead.name}
      subtitle={lead.company}
      badge={<Badge tone="info" label="New lead, no task" />}
      client={lead}
      onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
    />
  );
}
