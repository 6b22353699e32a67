import { formatPrice } from '../../domain/common/formatting.js';
import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { Row, SecondaryText, Text } from '../ui/index.js';

export function BoxPrice({ productId, priceList, variant = 'amount' }) {
  const { locale } = useSession().company;
  const unitPrice = findUnitPrice(priceList, productId);
  if (unitPrice === null) {
    return (
      <Text variant="bodyMedium" color="secondaryText">
        No price
      </Text>
    );
  }

  return (
    <Row gap="none" align="baseline" wrap>
      <Text variant={variant} color="primary">
        {formatPrice(unitPrice, priceList.currency, locale)}
      </Text>
      <SecondaryText> / box</SecondaryText>
    </Row>
  );
}
