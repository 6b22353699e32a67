import { useState } from 'react';
import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { formatPrice } from '../../domain/common/formatting.js';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { calculateAreaRate } from '../../domain/quotes/pricing.js';
import { useAreaUnit } from '../../hooks/useAreaUnit.js';
import { useSession } from '../../hooks/useSession.js';
import { ProductRow } from '../catalogue/ProductRow.js';
import { ProductSearchSheet } from '../catalogue/ProductSearchSheet.js';
import { useProductSelection } from '../catalogue/useProductSelection.js';
import { Button, Column, SecondaryText, Text } from '../ui/index.js';

function TilePrice({ product: { boxCoverageM2 }, unitPrice, currency }) {
  const { locale } = useSession().company;
  const { areaUnit } = useAreaUnit();
  const areaRate = calculateAreaRate({ unitPrice, boxCoverageM2 }, areaUnit);

  return (
    <Column align="flex-end">
      <Text variant="detailStrong">{`${formatPrice(unitPrice, currency, locale)} / box`}</Text>
      <SecondaryText>{`${formatPrice(areaRate, currency, locale)} / ${AREA_UNIT_LABELS[areaUnit]}`}</SecondaryText>
    </Column>
  );
}

/**
 * Lists the tiles of lines first, and closes with the product that is tapped. With maxCount it closes
 * with an array instead, and the user can select several.
 */
export function TilePickerSheet({ priceList, lines, title = 'Choose a tile', maxCount, onClose }) {
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = useProductSelection(maxCount, onClose);

  function renderProduct(product) {
    const unitPrice = findUnitPrice(priceList, product.id);
    if (unitPrice === null) {
      return (
        <ProductRow product={product} titleColor="secondaryText" subtitle={`No price in ${priceList.name}`} />
      );
    }
    const rowProps = isSelecting
      ? selection.getRowProps(product)
      : { onPress: () => onClose(maxCount ? [product] : product) };
    const trailing = (
      <>
        <TilePrice product={product} unitPrice={unitPrice} currency={priceList.currency} />
        {rowProps.trailing}
      </>
    );
    return <ProductRow product={product} {...rowProps} trailing={trailing} />;
  }

  return (
    <ProductSearchSheet
      title={title}
      headerAction={
        maxCount > 1 &&
        !isSelecting && <Button label="Select several" variant="text" onPress={() => setIsSelecting(true)} />
      }
      pinnedSection={{ title: 'In this quote', productIds: lines.map(({ productId }) => productId) }}
      renderProduct={renderProduct}
      {...(isSelecting && selection.sheetProps)}
    />
  );
}
