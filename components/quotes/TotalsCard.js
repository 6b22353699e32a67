import { formatCurrency, formatPercent } from '../../domain/common/formatting.js';
import { calculateEffectiveDiscountPct } from '../../domain/quotes/pricing.js';
import { useSession } from '../../hooks/useSession.js';
import { Card, Column, Divider, Row, SecondaryText, Text } from '../ui/index.js';

function AmountRow({ label, amount, isTotal }) {
  return (
    <Row accessible justify="space-between" wrap>
      <Text variant={isTotal ? 'bodyStrong' : 'body'}>{label}</Text>
      <Text variant={isTotal ? 'amount' : 'bodyStrong'}>{amount}</Text>
    </Row>
  );
}

/** totals is calculateQuoteTotals(quote). The editor passes a discountField in place of the discount's label. */
export function TotalsCard({ quote, totals, discountField, hasInvalidDiscount }) {
  const { locale } = useSession().company;
  const formatAmount = (amount) => formatCurrency(amount, quote.currency, locale);
  const formatDiscountedAmount = (amount) => (hasInvalidDiscount ? '—' : formatAmount(amount));
  const hasDiscount = quote.discountPct !== '0';
  const hasLineDiscount = quote.lines.some((line) => line.discountPct !== '0');
  const discountAmount = `${hasDiscount ? '− ' : ''}${formatDiscountedAmount(totals.discountAmount)}`;

  return (
    <Card>
      <AmountRow label="Subtotal" amount={formatAmount(totals.subtotal)} />
      {discountField && (
        <Row>
          <Column fill>{discountField}</Column>
          <Text variant="bodyStrong" align="right" fill>
            {discountAmount}
          </Text>
        </Row>
      )}
      {!discountField && hasDiscount && (
        <AmountRow label={`Discount ${formatPercent(quote.discountPct, locale)}`} amount={discountAmount} />
      )}
      {hasDiscount && hasLineDiscount && (
        <SecondaryText>
          Effective discount {formatPercent(calculateEffectiveDiscountPct(quote), locale)}, with line
          discounts
        </SecondaryText>
      )}
      <Divider />
      <AmountRow label="Total" amount={formatDiscountedAmount(totals.total)} isTotal />
      {quote.taxRatePct !== null && (
        <>
          <AmountRow
            label={`${quote.taxLabel ?? 'Tax'} ${formatPercent(quote.taxRatePct, locale)}`}
            amount={formatDiscountedAmount(totals.taxAmount)}
          />
          <AmountRow label="Total with tax" amount={formatDiscountedAmount(totals.totalWithTax)} isTotal />
        </>
      )}
    </Card>
  );
}
