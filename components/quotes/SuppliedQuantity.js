import { AREA_UNIT_LABELS, convertAreaFromM2 } from '../../domain/quotes/area.js';
import { formatNumber } from '../../domain/common/formatting.js';
import { calculateBoxCount, calculateSuppliedQuantity } from '../../domain/quotes/pricing.js';
import { useSession } from '../../hooks/useSession.js';
import { Column, InsetCard, Row, SecondaryText, Text } from '../ui/index.js';

function QuantityStat({ value, label }) {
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
  const boxes = line && calculateBoxCount(line);
  const quantity = line && calculateSuppliedQuantity({ ...line, boxes });

  return (
    <InsetCard>
      <Row gap="xs" align="flex-start">
        <QuantityStat value={boxes} label={boxes === 1 ? 'box' : 'boxes'} />
        <QuantityStat value={quantity && quantity.pieceCount} label="pieces" />
        <QuantityStat
          value={quantity && convertAreaFromM2(quantity.suppliedAreaM2, areaUnit)}
          label={`${AREA_UNIT_LABELS[areaUnit]} supplied`}
        />
      </Row>
    </InsetCard>
  );
}
