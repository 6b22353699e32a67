import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { formatCurrency } from '../../domain/common/formatting.js';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { calculateAreaRate } from '../../domain/quotes/pricing.js';
import { useAreaUnit } from '../../hooks/useAreaUnit.js';
import { useSession } from '../../hooks/useSession.js';
import { SecondaryText, Text } from '../ui/index.js';

/** The price of product in priceList, per the user's area unit. variant is that of the amount. */
export function PriceListRate({ product, priceList, variant = 'bodyStrong' }) {
  const { locale } = useSession().company;
  const { areaUnit } = useAreaUnit();
  const unitPrice = findUnitPrice(priceList, product.id);
  if (unitPrice === null) return <SecondaryText>No price</SecondaryText>;
  const areaRate = calculateAreaRate({ unitPrice, boxCoverageM2: product.boxCoverageM2 }, areaUnit);
  const nonBreakingUnit = `/ ${AREA_UNIT_LABELS[areaUnit]}`.replace(/ /g, '\u00a0');

  return (
    <SecondaryText>
      <Text variant={variant} color="primary">
        {formatCurrency(areaRate, priceList.currency, locale)}
      </Text>
      {` ${nonBreakingUnit}`}
    </SecondaryText>
  );
}
