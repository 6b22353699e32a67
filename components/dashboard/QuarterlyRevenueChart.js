import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatCompactAmount } from '../../domain/common/compactAmounts.js';
import { useSession } from '../../hooks/useSession.js';
import { radii, spacing, useTheme } from '../../theme/index.js';
import { Row, Text, Touchable } from '../ui/index.js';

const BAR_WIDTH = 34;
const PREVIOUS_BAR_WIDTH = 16;
const MIN_BAR_HEIGHT = 2;

/** The rectangle extends below the drawing, so only its top corners are rounded. */
function Bar({ width, height, fill, opacity }) {
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height + radii.sm} rx={Math.min(6, height)} fill={fill} opacity={opacity} />
    </Svg>
  );
}

/** previousQuarters adds last year's bars. With onSelectQuarter, each quarter is a button. */
export function QuarterlyRevenueChart({ quarters, previousQuarters, period, height, onSelectQuarter }) {
  const { colors } = useTheme();
  const { locale } = useSession().company;
  const maxRevenue = Math.max(
    1,
    ...[...quarters, ...(previousQuarters ?? [])].map(({ revenue }) => Number(revenue)),
  );
  const calculateBarHeight = (revenue) => Math.max(MIN_BAR_HEIGHT, (Number(revenue) / maxRevenue) * height);
  const Container = onSelectQuarter ? Touchable : View;

  function renderQuarter({ revenue }, index) {
    const quarter = index + 1;
    const isSelected = quarter === period.quarter;
    const previousRevenue = previousQuarters?.[index].revenue;
    const comparison = previousRevenue ? `, last year ${period.formatAmount(previousRevenue)}` : '';

    return (
      <Container
        key={quarter}
        accessible
        aria-label={`Q${quarter}: ${period.formatAmount(revenue)}${comparison}`}
        aria-selected={isSelected}
        onPress={onSelectQuarter && (() => onSelectQuarter(isSelected ? null : quarter))}
        style={styles.quarter}
      >
        <Row gap="xxs" align="flex-end">
          <View style={styles.currentBar}>
            <Text
              variant="captionStrong"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.valueLabel}
            >
              {formatCompactAmount(revenue, null, locale)}
            </Text>
            <Bar
              width={BAR_WIDTH}
              height={calculateBarHeight(revenue)}
              fill={colors.chartSeries[0]}
              opacity={period.quarter === null || isSelected ? 1 : 0.3}
            />
          </View>
          {previousRevenue && (
            <Bar
              width={PREVIOUS_BAR_WIDTH}
              height={calculateBarHeight(previousRevenue)}
              fill={colors.chartComparison}
            />
          )}
        </Row>
        <Text
          variant={isSelected ? 'detailStrong' : 'detail'}
          color={isSelected ? 'primary' : 'secondaryText'}
        >
          Q{quarter}
        </Text>
      </Container>
    );
  }

  return (
    <Row gap="none" align="stretch">
      {quarters.map(renderQuarter)}
    </Row>
  );
}

const styles = StyleSheet.create({
  quarter: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  currentBar: { width: BAR_WIDTH, alignItems: 'center', gap: spacing.xxs, zIndex: 1 },
  valueLabel: { width: 68, maxWidth: 68 },
});
