import { useNavigation } from '@react-navigation/native';
import { formatTileVariant, joinDetails } from '../../domain/common/formatting.js';
import { selectTopTiles } from '../../domain/orders/dashboard.js';
import { ProductRow } from '../catalogue/ProductRow.js';
import { Column, SecondaryText, Sheet, Text, useOpenSheet } from '../ui/index.js';
import { DrillDownCard } from './DrillDownCard.js';

const PREVIEW_ROW_COUNT = 3;

function TileRow({ row: { product, revenue, boxes }, period, formatAmount, onPress }) {
  const trailing = (
    <Column align="flex-end">
      <Text variant="detailStrong">{formatAmount(revenue)}</Text>
      <SecondaryText variant="caption">{`${period.formatInteger(boxes)} ${boxes === 1 ? 'box' : 'boxes'}`}</SecondaryText>
    </Column>
  );
  return (
    <ProductRow
      product={product}
      subtitle={formatTileVariant(product)}
      trailing={trailing}
      padding="none"
      onPress={onPress}
    />
  );
}

/** Closes with the ID of a tapped product. */
function TopTilesSheet({ rows, period, onClose }) {
  return (
    <Sheet title="Top tiles" subtitle={joinDetails(period.label, 'by revenue')}>
      {rows.map((row) => (
        <TileRow
          key={row.productId}
          row={row}
          period={period}
          formatAmount={period.formatExactAmount}
          onPress={() => onClose(row.productId)}
        />
      ))}
    </Sheet>
  );
}

export function TopTilesCard({ topTiles, period }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const rows = selectTopTiles(topTiles, period).map((row) => ({
    ...row,
    product: topTiles.productsById[row.productId],
  }));
  if (rows.length === 0) return null;

  async function openDrillDown() {
    const productId = await openSheet(TopTilesSheet, { rows, period });
    if (productId) navigation.navigate('ProductDetail', { productId });
  }

  return (
    <DrillDownCard
      title="Top tiles"
      caption={rows.length > PREVIEW_ROW_COUNT && `Top ${rows.length}`}
      onPress={openDrillDown}
    >
      {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
        <TileRow key={row.productId} row={row} period={period} formatAmount={period.formatAmount} />
      ))}
    </DrillDownCard>
  );
}
