import { StyleSheet, View } from 'react-native';
import { formatCount, formatCurrency, joinDetails } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { Icon, Row, SecondaryText, Text, Touchable } from '../ui/index.js';
import { listAddedCharges } from './TotalsCard.js';

/** The amount payable in an ActionBar: beside its buttons or, with isInline, on one line above them. */
export function TotalSummary({ quote, totals, isInline, hasInvalidDiscount, onPress }) {
  const { locale } = useSession().company;
  const amount = hasInvalidDiscount ? '—' : formatCurrency(totals.amountPayable, quote.currency, locale);
  const hasCharges = listAddedCharges(quote, totals, locale).length > 0;
  const payableCaption =
    quote.taxRatePct === null ? 'Amount payable' : `Payable, with ${quote.taxLabel ?? 'tax'}`;
  const totalCaption = joinDetails('Total', formatCount(totals.boxCount, 'box', 'boxes'));
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={`${hasCharges ? 'Amount payable' : 'Total'} ${amount}`}
      accessibilityHint={onPress && 'Opens Agree the price'}
      onPress={onPress}
      style={[styles.summary, isInline && styles.inline]}
    >
      <Row gap="xs">
        <SecondaryText>{hasCharges ? payableCaption : totalCaption}</SecondaryText>
        {onPress && <Icon name="chevron-up" size={16} color="secondaryText" />}
      </Row>
      <Text variant="heading">{amount}</Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 4, justifyContent: 'space-between' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
