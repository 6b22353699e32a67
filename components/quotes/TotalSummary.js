import { StyleSheet } from 'react-native';
import { formatCount, formatCurrency, joinDetails } from '../../domain/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { Column, SecondaryText, Text } from '../ui/index.js';

/** The total at the start of an ActionBar. */
export function TotalSummary({ totals, currency }) {
  const { locale } = useSession().company;
  const amount = formatCurrency(totals.total, currency, locale);

  return (
    <Column accessible aria-label={`Total ${amount}`} style={styles.summary}>
      <SecondaryText>{joinDetails('Total', formatCount(totals.boxCount, 'box', 'boxes'))}</SecondaryText>
      <Text variant="heading">{amount}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 4 } });
