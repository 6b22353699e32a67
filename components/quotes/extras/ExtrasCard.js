import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCurrency, formatPrice } from '../../../domain/common/formatting.js';
import { formatExtraQuantity } from '../../../domain/quotes/extras.js';
import { calculateExtraAmount } from '../../../domain/quotes/pricing.js';
import { useSession } from '../../../hooks/useSession.js';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/index.js';
import { Card, CardHeader, SecondaryText, Text, Touchable } from '../../ui/index.js';

function ExtraRow({ extra, currency, onPress }) {
  const { locale } = useSession().company;
  const isLumpSum = extra.quantity === '1' && extra.unit === '';
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress && (() => onPress(extra))} style={styles.row}>
      <Text variant="detailStrong" fill>
        {extra.name}
        {!isLumpSum && (
          <SecondaryText style={styles.quantity}>
            {` ${formatExtraQuantity(extra, locale)} × ${formatPrice(extra.rate, currency, locale)}`}
          </SecondaryText>
        )}
      </Text>
      <Text variant="detailStrong">{formatCurrency(calculateExtraAmount(extra), currency, locale)}</Text>
    </Container>
  );
}

/** Without onPressExtra the card is read-only. */
export const ExtrasCard = memo(function ExtrasCard({ extras, currency, onPressExtra }) {
  if (extras.length === 0) return null;

  return (
    <Card gap="none" style={styles.card}>
      <CardHeader title="Other items" />
      {extras.map((extra) => (
        <ExtraRow key={extra.id} extra={extra} currency={currency} onPress={onPressExtra} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  quantity: { fontWeight: '400' },
});
