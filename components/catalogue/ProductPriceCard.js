import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { formatCurrency, joinDetails } from '../../domain/common/formatting.js';
import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { calculateAreaRate } from '../../domain/quotes/pricing.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { Card, Chip, Row, SecondaryText } from '../ui/index.js';
import { BoxPrice } from './BoxPrice.js';
import { NoPriceListNotice, useChangePriceList } from './PriceListSheet.js';

function formatAreaRates({ id, boxCoverageM2 }, priceList, locale) {
  const unitPrice = findUnitPrice(priceList, id);
  if (unitPrice === null) return `This product is not in ${priceList.name}.`;
  const rates = Object.entries(AREA_UNIT_LABELS).map(([areaUnit, unitLabel]) => {
    const rate = calculateAreaRate({ unitPrice, boxCoverageM2 }, areaUnit);
    return `${formatCurrency(rate, priceList.currency, locale)} / ${unitLabel}`;
  });
  return joinDetails(...rates);
}

export function ProductPriceCard({ product }) {
  const { locale } = useSession().company;
  const { priceListsQuery, selectedPriceList } = usePriceLists();
  const changePriceList = useChangePriceList(selectedPriceList);

  if (!selectedPriceList) return <NoPriceListNotice priceListsQuery={priceListsQuery} />;

  return (
    <Card gap="none">
      <Row justify="space-between" gap="none" wrap>
        <BoxPrice productId={product.id} priceList={selectedPriceList} variant="title" />
        <Chip
          label={selectedPriceList.name}
          aria-label={`Price list: ${selectedPriceList.name}`}
          hasMenu
          onPress={changePriceList}
        />
      </Row>
      <SecondaryText>{formatAreaRates(product, selectedPriceList, locale)}</SecondaryText>
    </Card>
  );
}
