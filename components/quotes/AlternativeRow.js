import { memo } from 'react';
import { View } from 'react-native';
import { Decimal } from '../../domain/common/decimal.js';
import { formatCurrency, formatProductName } from '../../domain/common/formatting.js';
import { calculatePriceDifference } from '../../domain/quotes/pricing.js';
import { useSession } from '../../hooks/useSession.js';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/index.js';
import { Thumbnail } from '../media/MediaImage.js';
import { Button, Row, SecondaryText, Text, Touchable } from '../ui/index.js';

function formatDifference(amount, currency, locale) {
  const difference = new Decimal(amount);
  if (difference.isZero()) return 'Same price';
  return `${difference.isNegative() ? '−' : '+'} ${formatCurrency(difference.abs(), currency, locale)}`;
}

/** Another tile for mainLine's area. The editor passes onPress(line), and a sent quote onChoose(line). */
export const AlternativeRow = memo(function AlternativeRow({
  line,
  mainLine,
  product,
  currency,
  onPress,
  onChoose,
}) {
  const styles = useStyles();
  const { locale } = useSession().company;
  const productName = formatProductName(product);
  const Container = onPress ? Touchable : View;

  return (
    <Row style={styles.row}>
      <Container accessible onPress={onPress && (() => onPress(line))} style={styles.content}>
        <Thumbnail url={product?.thumbnailUrl} size={32} />
        <Row gap="xxs" justify="space-between" wrap fill>
          <SecondaryText>
            or <Text variant="detailStrong">{productName}</Text>
          </SecondaryText>
          <Text variant="detailStrong">
            {formatDifference(calculatePriceDifference(line, mainLine), currency, locale)}
          </Text>
        </Row>
      </Container>
      {onChoose && (
        <Button
          label="Choose"
          aria-label={`Choose ${productName}`}
          variant="text"
          onPress={() => onChoose(line)}
        />
      )}
    </Row>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    marginLeft: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
