import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { formatCompactAmount } from '../../domain/common/compactAmounts.js';
import { Decimal } from '../../domain/common/decimal.js';
import { formatCalendarDate, formatCount } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { Button, Card, ProgressBar, Row, SecondaryText, Text } from '../ui/index.js';

function formatRemainingDays(currentDate) {
  const date = parseISO(currentDate);
  const dayCount = getDaysInMonth(date) - date.getDate();
  return dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
}

/** currencies is undefined until it loads. Revenue in another currency than the target's does not count towards it. */
function Revenue({ currencies }) {
  const { user, company } = useSession();
  const target = user.monthlyTarget;
  const formatRevenue = ({ revenue, currency }) => formatCompactAmount(revenue, currency, company.locale);
  const sales = currencies?.filter(({ orders }) => orders > 0);
  if (!target) {
    return (
      <Text variant="heading">{sales ? sales.map(formatRevenue).join(' + ') || 'No orders yet' : '—'}</Text>
    );
  }

  const { amount, currency } = target;
  const revenue = sales?.find((sale) => sale.currency === currency)?.revenue ?? '0';
  const otherSales = sales?.filter((sale) => sale.currency !== currency) ?? [];

  return (
    <>
      <Row gap="xs" align="baseline" wrap>
        <Text variant="heading">{sales ? formatRevenue({ revenue, currency }) : '—'}</Text>
        <SecondaryText>of {formatRevenue({ revenue: amount, currency })}</SecondaryText>
        {otherSales.length > 0 && (
          <SecondaryText>· also {otherSales.map(formatRevenue).join(' + ')}</SecondaryText>
        )}
      </Row>
      <ProgressBar
        label="Progress to your target"
        fraction={Decimal.min(1, new Decimal(revenue).dividedBy(amount)).toNumber()}
      />
    </>
  );
}

/** The user's own revenue this month. The card keeps its height while query loads, so the tasks below do not move. */
export function MonthProgressCard({ query }) {
  const { currentDate } = useSession();

  return (
    <Card gap="xs">
      <Row justify="space-between" wrap>
        <SecondaryText>Your {formatCalendarDate(currentDate, 'MMMM')}</SecondaryText>
        <SecondaryText>{formatRemainingDays(currentDate)}</SecondaryText>
      </Row>
      <Revenue currencies={query.data?.currencies} />
      {query.isError && (
        <Button label="Your sales didn’t load. Retry" variant="text" onPress={() => query.refetch()} />
      )}
    </Card>
  );
}
