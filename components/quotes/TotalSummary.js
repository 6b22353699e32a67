import { StyleSheet } from 'react-native';
import { formatCount, formatCurrency, joinDetails } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { Column, Row, SecondaryText, Text } from '../ui/index.js';

/** The total in an ActionBar: beside its buttons or, with isInline, on one line above them. */
export function TotalSummary({ totals, currency, isInline, hasInvalidDiscount }) {
  const { locale } = useSession().company;
  const amount = hasInvalidDiscount ? '—' : formatCurrency(totals.total, currency, locale);
  const label = totals.taxAmount === null ? 'Total' : 'Before tax';
  const Container = isInline ? Row : Column;

  return (
    <Container accessible aria-label={`${label} ${amount}`} justify="space-between" style={styles.summary}>
      <SecondaryText>{joinDetails(label, formatCount(totals.boxCount, 'box', 'boxes'))}</SecondaryText>
      <Text variant="heading">{amount}</Text>
    </Container>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 4 } });
