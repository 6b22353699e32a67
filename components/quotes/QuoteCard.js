import { useNavigation } from '@react-navigation/native';
import { countDaysBetween } from '../../domain/common/calendarDates.js';
import { formatCalendarDate, formatCount, formatRelativeDay } from '../../domain/common/formatting.js';
import { hasOrderOnOtherVersion, isQuoteOpen } from '../../domain/quotes/quoteChains.js';
import { EXPIRABLE_STATUSES, EXPIRY_WARNING_DAY_COUNT } from '../../domain/quotes/quoteStatus.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useSession } from '../../hooks/useSession.js';
import { Badge } from '../ui/index.js';
import { QuoteStatusBadge } from './QuoteStatusBadge.js';
import { SalesDocumentCard } from './SalesDocumentCard.js';

export function ValidityBadge({ validUntil }) {
  const remainingDayCount = countDaysBetween(useSession().currentDate, validUntil);
  const dateLabel = formatCalendarDate(validUntil, 'd MMM');

  if (remainingDayCount < 0) {
    return <Badge tone="warning" label={`Expired ${formatCalendarDate(validUntil)}`} />;
  }
  if (remainingDayCount === 0) return <Badge tone="warning" label="Expires today" />;
  if (remainingDayCount > EXPIRY_WARNING_DAY_COUNT) return <Badge label={`Valid until ${dateLabel}`} />;
  return <Badge tone="warning" label={`Expires in ${formatCount(remainingDayCount, 'day')}`} />;
}

/** In a status tab the status is known, so the badge shows the validity or the day of the last change. */
function DateBadge({ quote }) {
  const currentTime = useCurrentTime();

  if (quote.orderCancelledAt) return <QuoteStatusBadge quote={quote} />;
  if (EXPIRABLE_STATUSES.includes(quote.status) && isQuoteOpen(quote)) {
    return <ValidityBadge validUntil={quote.validUntil} />;
  }
  return <Badge label={formatRelativeDay(quote.updatedAt, currentTime)} />;
}

function formatChainNote(quote) {
  if (hasOrderOnOtherVersion(quote)) return `Another version became ${quote.confirmedOrderNumber}`;
  return quote.supersededBy && `Superseded by ${quote.supersededBy.number ?? 'a revision'}`;
}

export function QuoteCard({ quote, isInStatusTab }) {
  const navigation = useNavigation();

  return (
    <SalesDocumentCard
      record={quote}
      note={formatChainNote(quote)}
      badge={isInStatusTab ? <DateBadge quote={quote} /> : <QuoteStatusBadge quote={quote} />}
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
    />
  );
}
