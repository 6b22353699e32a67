import { calculateKpiChanges, calculateKpis, sumPeriod } from '../../domain/orders/dashboard.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Column, Icon, Row, Text } from '../ui/index.js';
import { buildKpiItems } from './kpiFormats.js';

/** change is rounded, and null when there is nothing to compare with. */
function KpiTile({ label, text, change, changeUnit }) {
  const styles = useStyles();
  const direction = change < 0 ? 'down' : 'up';
  const changeText = `${Math.abs(change)}${changeUnit}`;
  const changeLabel = change ? `, ${direction} ${changeText} on last year` : '';

  return (
    <Column accessible aria-label={`${label} ${text}${changeLabel}`} style={styles.tile}>
      <Text variant="detail" color="onPrimary" numberOfLines={1}>
        {label}
      </Text>
      <Row gap="none" justify="space-between" wrap>
        <Text variant="heading" color="onPrimary">
          {text}
        </Text>
        {change !== null && (
          <Row gap="xxs">
            {change !== 0 && <Icon name={`arrow-${direction}`} size={12} color="onPrimary" />}
            <Text variant="captionStrong" color="onPrimary">
              {changeText}
            </Text>
          </Row>
        )}
      </Row>
    </Column>
  );
}

/** Each KPI against the same period of the year before. */
export function KpiTiles({ figures, period }) {
  const kpis = calculateKpis(sumPeriod(figures.quarters, period.quarter));
  const changes = calculateKpiChanges(
    kpis,
    calculateKpis(sumPeriod(figures.comparableQuarters, period.quarter)),
  );

  return (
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
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexBasis: 150,
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.onPrimaryFill,
  },
}));
