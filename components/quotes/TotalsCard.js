import { Decimal } from '../../domain/common/decimal.js';
import { formatCurrency, formatPercent } from '../../domain/common/formatting.js';
import { calculateEffectiveDiscountPct, selectMainLines } from '../../domain/quotes/pricing.js';
import { useSession } from '../../hooks/useSession.js';
import { Badge, Card, Column, Divider, Row, SecondaryText, Text } from '../ui/index.js';

function AmountRow({ label, amount, isTotal, isCompact }) {
  const [labelVariant, amountVariant] = isCompact ? ['detail', 'detailStrong'] : ['body', 'bodyStrong'];

  return (
    <Row accessible justify="space-between" wrap>
      <Text variant={isTotal ? 'bodyStrong' : labelVariant}>{label}</Text>
      <Text variant={isTotal ? 'amount' : amountVariant} align="right" style={{ flexGrow: 1 }}>
        {amount}
      </Text>
    </Row>
  );
}

/** Returns a { label, amount } for each charge between the total and the amount payable. */
export function listAddedCharges(quote, totals, locale) {
  return [
    quote.extras.length > 0 && { label: 'Other items', amount: totals.extrasTotal },
    quote.taxRatePct !== null && {
      label: `${quote.taxLabel ?? 'Tax'} ${formatPercent(quote.taxRatePct, locale)}`,
      amount: totals.taxAmount,
    },
    !new Decimal(totals.roundOff).isZero() && { label: 'Round-off', amount: totals.roundOff },
  ].filter(Boolean);
}

/** totals is calculateQuoteTotals(quote). The editor passes a discountField in place of the discount's label. */
export function TotalsRows({ quote, totals, discountField, hasInvalidDiscount, isCompact }) {
  const { locale } = useSession().company;
  const formatAmount = (amount) => formatCurrency(amount, quote.currency, locale).replace('-', '− ');
  const formatDiscountedAmount = (amount) => (hasInvalidDiscount ? '—' : formatAmount(amount));
  const hasDiscount = quote.discountPct !== '0' && !hasInvalidDiscount;
  const hasLineDiscount = selectMainLines(quote.lines).some((line) => line.discountPct !== '0');
  const discountAmount = `${hasDiscount ? '− ' : ''}${formatDiscountedAmount(totals.discountAmount)}`;
  const charges = listAddedCharges(quote, totals, locale);
  const payableLabel = quote.status === 'cancelled' ? 'Order value' : 'Amount payable';
  const intermediateRows = charges.length > 0 ? [{ label: 'Total', amount: totals.total }, ...charges] : [];

  return (
    <Column gap={isCompact ? 'xs' : 'md'}>
      <AmountRow label="Subtotal" amount={formatAmount(totals.subtotal)} isCompact={isCompact} />
      {discountField && (
        <Row>
          <Column fill>{discountField}</Column>
          <Text variant="bodyStrong" align="right" fill>
            {discountAmount}
          </Text>
        </Row>
      )}
      {!discountField && hasDiscount && (
        <AmountRow
          label={`Discount ${formatPercent(quote.discountPct, locale)}`}
          amount={discountAmount}
          isCompact={isCompact}
        />
      )}
      {hasDiscount && hasLineDiscount && !isCompact && (
        <SecondaryText>
          Effective discount {formatPercent(calculateEffectiveDiscountPct(quote), locale)}, with line
          discounts
        </SecondaryText>
      )}
      {intermediateRows.map(({ label, amount }) => (
        <AmountRow key={label} label={label} amount={formatDiscountedAmount(amount)} isCompact={isCompact} />
      ))}
      <Divider />
      <AmountRow
        label={charges.length > 0 ? payableLabel : 'Total'}
        amount={formatDiscountedAmount(totals.amountPayable)}
        isTotal
      />
    </Column>
  );
}

export function SavingBadge({ quote, totals: { savingAmount }, hasInvalidDiscount }) {
  const { locale } = useSession().company;
  if (hasInvalidDiscount || new Decimal(savingAmount).isZero()) return null;

  return (
    <Row>
      <Badge
        tone="success"
        label={`The client saves ${formatCurrency(savingAmount, quote.currency, locale)}`}
      />
    </Row>
  );
}

/** Takes the props of TotalsRows. */
export function TotalsCard(props) {
  return (
    <Card>
      <TotalsRows {...props} />
      <SavingBadge {...props} />
    </Card>
  );
}
