import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatArea,
  formatCount,
  formatCurrency,
  formatPercent,
  formatPrice,
  formatProductName,
  joinDetails,
} from '../../domain/common/formatting.js';
import { RATE_UNIT_LABELS } from '../../domain/quotes/negotiation.js';
import { calculateLineTotals, calculateSuppliedQuantity } from '../../domain/quotes/pricing.js';
import { useSession } from '../../hooks/useSession.js';
import { spacing } from '../../theme/index.js';
import { Thumbnail } from '../media/MediaImage.js';
import { Badge, Column, Row, SecondaryText, Text, Touchable } from '../ui/index.js';

function formatLineArea(line, locale) {
  const area = formatArea(line.areaM2, line.measurement.unit, locale);
  return line.enteredBoxes === null ? `${area} + ${formatPercent(line.wastePct, locale)}` : area;
}

/** Returns the agreed rate, the discount, or '' at the list price. */
function formatDiscount({ netRate, discountPct }, currency, locale) {
  if (netRate) return `${formatPrice(netRate.amount, currency, locale)} / ${RATE_UNIT_LABELS[netRate.unit]}`;
  return discountPct === '0' ? '' : `${formatPercent(discountPct, locale)} off`;
}

function formatSuppliedQuantity(line, locale) {
  const { pieceCount, suppliedAreaM2 } = calculateSuppliedQuantity(line);
  const suppliedArea = formatArea(suppliedAreaM2, line.measurement.unit, locale);
  return joinDetails(formatCount(pieceCount, 'piece'), `${suppliedArea} supplied`);
}

/**
 * product is undefined until the catalogue loads. Without onPress the row is read-only and shows every figure;
 * otherwise the line sheet has those that it leaves out. surfaceLabel is '' for a line with a typed quantity.
 */
export const QuoteLineRow = memo(function QuoteLineRow({ line, product, surfaceLabel, currency, onPress }) {
  const { locale } = useSession().company;
  const { boxes, lineTotal } = calculateLineTotals(line);
  const boxLabel = formatCount(boxes, 'box', 'boxes');
  const discount = formatDiscount(line, currency, locale);
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress && (() => onPress(line))} style={styles.row}>
      <Thumbnail url={product?.thumbnailUrl} />
      <Column fill style={styles.details}>
        <Row align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2} fill>
            {formatProductName(product)}
          </Text>
          <Text variant="bodyStrong">{formatCurrency(lineTotal, currency, locale)}</Text>
        </Row>
        {onPress && surfaceLabel !== '' ? (
          <SecondaryText>{joinDetails(surfaceLabel, boxLabel, discount)}</SecondaryText>
        ) : (
          <>
            <SecondaryText>{joinDetails(surfaceLabel, formatLineArea(line, locale))}</SecondaryText>
            <SecondaryText>
              <Text variant="detailStrong">{boxLabel}</Text>
              {` × ${joinDetails(formatPrice(line.unitPrice, currency, locale), discount)}`}
            </SecondaryText>
          </>
        )}
        {!onPress && <SecondaryText>{formatSuppliedQuantity({ ...line, boxes }, locale)}</SecondaryText>}
        {line.previousUnitPrice !== null && (
          <Row>
            <Badge
              tone="warning"
              label={`Was ${formatPrice(line.previousUnitPrice, currency, locale)} / box`}
            />
          </Row>
        )}
      </Column>
    </Container>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  details: { alignSelf: 'center' },
});
