import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { mergeSmallestShares, rankRows } from '../../domain/orders/dashboard.js';
import { useTheme } from '../../theme/index.js';
import { Column, Row, Text } from '../ui/index.js';
import { formatWholePercent } from './kpiFormats.js';
import { LegendItem } from './LegendItem.js';

const DIAMETER = 116;
const RING_WIDTH = 18;
const CENTER = DIAMETER / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - RING_WIDTH / 2, strokeWidth: RING_WIDTH, fill: 'none' };

const calculateArcLength = (sharePct) => (2 * Math.PI * RING.r * sharePct) / 100;

/** A channel's revenue by brand. The legend carries the figures for screen readers. */
export function BrandSplit({ row, period, isDetailed }) {
  const { colors } = useTheme();
  const brands = rankRows(row.brands, period).filter(({ sharePct }) => sharePct > 0);
  const slices = mergeSmallestShares(brands, colors.chartSeries.length);
  const calculateStartPct = (index) =>
    slices.slice(0, index).reduce((sum, { sharePct }) => sum + sharePct, 0);

  return (
    <Row gap="lg">
      <View aria-hidden style={styles.chart}>
        <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
          <Circle {...RING} stroke={colors.chartComparison} />
          {slices.map(({ sharePct }, index) => (
            <Circle
              key={index}
              {...RING}
              stroke={colors.chartSeries[index]}
              strokeDasharray={[calculateArcLength(sharePct), calculateArcLength(100)]}
              strokeDashoffset={-calculateArcLength(calculateStartPct(index))}
            />
          ))}
        </Svg>
        <Text variant="detailStrong" allowFontScaling={false}>
          {period.formatAmount(row.revenue)}
        </Text>
      </View>
      <Column gap="xs" fill>
        {slices.map(({ label, sharePct, revenue }, index) => (
          <Row key={index} accessible aria-label={`${label} ${formatWholePercent(sharePct)}`}>
            <Column fill>
              <LegendItem label={label} swatchColor={colors.chartSeries[index]} variant="detail" />
              {isDetailed && (
                <Text variant="caption" color="secondaryText">
                  {period.formatExactAmount(revenue)}
                </Text>
              )}
            </Column>
            <Text variant="detailStrong">{formatWholePercent(sharePct)}</Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
