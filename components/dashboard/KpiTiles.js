import { calculateKpiChanges, calculateKpis, sumPeriod } from '../../domain/orders/dashboard.js';
import { formatComparison } from '../../domain/orders/dashboardPeriods.js';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme/index.js';
import { Column, Icon, Row, Text } from '../ui/index.js';
import { buildKpiItems } from './kpiFormats.js';

const DIRECTION_TONES = { up: 'success', down: 'error' };

/** change is rounded, and null when there is nothing to compare with. */
function KpiTile({ label, text, change, changeUnit }) {
  const styles = useStyles();
  const direction = change < 0 ? 'down' : 'up';
  const { colors } = useTheme();
  const tone = change === 0 ? 'neutral' : DIRECTION_TONES[direction];
  const changeText = `${Math.abs(change)}${changeUnit}`;
  const changeLabel = change ? `, ${direction} ${changeText} on last year` : '';

  return (
    <Column accessible aria-label={`${label} ${text}${changeLabel}`} style={styles.tile}>
      <Text variant="detail" color="onPrimary">
        {label}
      </Text>
      <Row gap="none" justify="space-between" wrap>
        <Text variant="heading" color="onPrimary">
          {text}
        </Text>
        {change !== null && (
          <Row gap="xxs" style={[styles.change, { backgroundColor: colors[`${tone}Tint`] }]}>
            {change !== 0 && <Icon name={`arrow-${direction}`} size={12} color={tone} />}
            <Text variant="captionStrong" color={tone}>
              {changeText}
            </Text>
          </Row>
        )}
      </Row>
    </Column>
  );
}

/** Each KPI against the same period of the year before, which ends at comparisonDate at the latest. */
export function KpiTiles({ figures, period, comparisonDate }) {
  const kpis = calculateKpis(sumPeriod(figures.months, period));
  const changes = calculateKpiChanges(kpis, calculateKpis(sumPeriod(figures.comparableMonths, period)));

  return (
    <Column gap="sm">
      <Row align="stretch" wrap>
        {buildKpiItems(kpis, period).map(({ name, label, text }) => (
          <KpiTile
            key={name}
            label={label}
            text={text}
            change={changes[name] && Math.round(changes[name])}
            changeUnit={name === 'conversionPct' ? ' pt' : '%'}
          />
        ))}
      </Row>
      <Text variant="caption" color="onPrimarySecondary" align="center">
        {formatComparison(period, comparisonDate)}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  change: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs, borderRadius: radii.sm },
  tile: {
    flexBasis: 150,
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.onPrimaryFill,
  },
}));
