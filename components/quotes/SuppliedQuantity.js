import { AREA_UNIT_LABELS, convertAreaFromM2 } from '../../domain/area.js';
import { formatNumber } from '../../domain/formatting.js';
import { calculateBoxCount, calculateSuppliedQuantity } from '../../domain/pricing.js';
import { useSession } from '../../hooks/useSession.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Column, Row, SecondaryText, Text } from '../ui/index.js';

function Figure({ value, label }) {
  const { locale } = useSession().company;
  const valueLabel = value === null ? '—' : formatNumber(value, locale);

  return (
    <Column accessible aria-label={`${valueLabel} ${label}`} align="center" fill>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {valueLabel}
      </Text>
      <SecondaryText align="center">{label}</SecondaryText>
    </Column>
  );
}

/** The boxes, pieces and area that line needs. Shows dashes while line is null. */
export function SuppliedQuantity({ line, areaUnit }) {
  const styles = useStyles();
  const boxes = line && calculateBoxCount(line);
  const quantity = line && calculateSuppliedQuantity({ ...line, boxes });

  return (
    <Row gap="xs" align="flex-start" style={styles.panel}>
      <Figure value={boxes} label={boxes === 1 ? 'box' : 'boxes'} />
      <Figure value={quantity && quantity.pieceCount} label="pieces" />
      <Figure
        value={quantity && convertAreaFromM2(quantity.suppliedAreaM2, areaUnit)}
        label={`${AREA_UNIT_LABELS[areaUnit]} supplied`}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: spacing.md, borderRadius: radii.lg, backgroundColor: colors.background },
}));
