import { useNavigation } from '@react-navigation/native';
import { formatPrice, formatRelativeDay, formatTime, joinDetails } from '../../domain/common/formatting.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useSession } from '../../hooks/useSession.js';
import { Card, IconTile, ListRow, Text } from '../ui/index.js';

const EVENT_STYLES = {
  sent: { title: 'Quote sent', icon: 'send', tone: 'info' },
  approved: { title: 'Quote approved', icon: 'check', tone: 'success' },
  rejected: { title: 'Quote rejected', icon: 'x', tone: 'error' },
  ordered: { title: 'Order confirmed', icon: 'package', tone: 'success', opensOrder: true },
  cancelled: { title: 'Order cancelled', icon: 'slash', tone: 'neutral', opensOrder: true },
};

export function QuoteEventCard({ event: { eventType, at, quote } }) {
  const navigation = useNavigation();
  const { locale } = useSession().company;
  const currentTime = useCurrentTime();
  const { title, icon, tone, opensOrder } = EVENT_STYLES[eventType];

  function openRecord() {
    if (opensOrder) navigation.navigate('OrderDetail', { orderId: quote.orderId });
    else navigation.navigate('Quote', { quoteId: quote.id });
  }

  return (
    <Card gap="sm" onPress={openRecord}>
      <ListRow
        title={title}
        subtitle={`${formatRelativeDay(at, currentTime)}, ${formatTime(at)}`}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={
          <Text variant="detailStrong">{formatPrice(quote.amountPayable, quote.currency, locale)}</Text>
        }
        padding="none"
      />
      <Text variant="detail" numberOfLines={3}>
        {joinDetails(quote.number, quote.siteName, eventType === 'rejected' && quote.rejectionReason)}
      </Text>
    </Card>
  );
}
