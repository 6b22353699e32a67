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
import { calculateLineTotals, calculateSuppliedQuantity } from '../../domain/quotes/pricing.js';
import { useSession } from '../../hooks/useSession.js';
import { spacing } from '../../theme/index.js';
import { Thumbnail } from '../media/MediaImage.js';
import { Badge, Column, Row, SecondaryText, Text, Touchable } from '../ui/index.js';

function formatSuppliedQuantity(line, locale) {
  const { pieceCount, suppliedAreaM2 } = calculateSuppliedQuantity(line);
  const suppliedArea = formatArea(suppliedAreaM2, line.measurement.unit, locale);
  return joinDetails(formatCount(pieceCount, 'piece'), `${suppliedArea} supplied`);
}

/** product is undefined until the catalogue loads. Without onPress the row is read-only. */
export const QuoteLineRow = memo(function QuoteLineRow({ line, product, currency, onPress }) {
  const { locale } = useSession().company;
  const { boxes, lineTotal } = calculateLineTotals(line);
  const area = formatArea(line.areaM2, line.measurement.unit, locale);
  const discount = line.discountPct !== '0' && `${formatPercent(line.discountPct, locale)} off`;
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress && (() => onPress(line))} style={styles.row}>
      <Thumbnail url={product?.thumbnailUrl} />
      <Column fill>
        <Row align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2} fill>
            {formatProductName(product)}
          </Text>
          <Text variant="bodyStrong">{formatCurrency(lineTotal, currency, locale)}</Text>
        </Row>
        <SecondaryText>
          {joinDetails(line.roomName, `${area} + ${formatPercent(line.wastePct, locale)}`)}
        </SecondaryText>
        <SecondaryText>
          <Text variant="detailStrong">{formatCount(boxes, 'box', 'boxes')}</Text>
          {` × ${joinDetails(formatPrice(line.unitPrice, currency, locale), discount)}`}
        </SecondaryText>
        {/* An editable line shows its quantity in the line sheet. */}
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
  row: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
