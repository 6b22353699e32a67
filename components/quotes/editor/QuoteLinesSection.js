import { useMemo } from 'react';
import { formatCount, formatCurrency, formatProductName } from '../../../domain/common/formatting.js';
import { listPoolingOffers, poolLines } from '../../../domain/quotes/pooling.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { useSession } from '../../../hooks/useSession.js';
import { Button, Card, EmptyState, Notice, Row, SecondaryText } from '../../ui/index.js';
import { ExtrasCard } from '../extras/ExtrasCard.js';
import { useExtraActions } from '../extras/useExtraActions.js';
import { QuoteLineList } from '../QuoteLineList.js';
import { useLoadMessage } from '../useLoadMessage.js';
import { useApplyEdit } from './useApplyEdit.js';
import { useLineActions } from './useLineActions.js';
import { useRoomActions } from './useRoomActions.js';

function PoolingOffers({ editor }) {
  const { rooms, lines, currency } = editor.draft;
  const { locale } = useSession().company;
  const productsById = useProductsById();
  const applyEdit = useApplyEdit(editor);
  const offers = useMemo(() => listPoolingOffers({ rooms, lines }), [rooms, lines]);

  return offers.map(({ productId, lineIds, roomCount, savedBoxCount, savedAmount }) => {
    const productName = formatProductName(productsById.get(productId));
    return (
      <Notice
        key={lineIds[0]}
        tone="info"
        message={`Pooling ${productName} across ${roomCount} rooms saves ${formatCount(savedBoxCount, 'box', 'boxes')} (${formatCurrency(savedAmount, currency, locale)}).`}
        action={{
          label: 'Pool',
          'aria-label': `Pool ${productName}`,
          onPress: () => applyEdit(poolLines(editor.draft, lineIds), `${productName} pooled`),
        }}
      />
    );
  });
}

/** The rooms, tiles and other items, with the buttons that add them. */
export function QuoteLinesSection({ editor }) {
  const { draft, setExtras } = editor;
  const { lines, extras, currency } = draft;
  const loadMessage = useLoadMessage(lines);
  const { addProducts, editLine } = useLineActions(editor);
  const { addRoom, openRoomMenu } = useRoomActions(editor);
  const { addExtra, editExtra } = useExtraActions({ draft, loadMessage, setExtras });

  return (
    <>
      {lines.length === 0 && (
        <Card>
          <EmptyState
            icon="grid"
            title="No products yet"
            message="Measure a room, or add a tile and its area. Boxes are worked out for you."
            isCompact
          />
        </Card>
      )}
      <QuoteLineList quote={draft} onPressLine={editLine} onOpenMenu={openRoomMenu} />
      <PoolingOffers editor={editor} />
      <ExtrasCard extras={extras} currency={currency} onPressExtra={editExtra} />
      <Row wrap>
        <Button label="Room" aria-label="Add a room" icon="plus" variant="tinted" fill onPress={addRoom} />
        <Button
          label="Tile"
          aria-label="Add a tile"
          icon="plus"
          variant="tinted"
          fill
          onPress={addProducts}
        />
        <Button label="Item" aria-label="Add an item" icon="plus" variant="tinted" fill onPress={addExtra} />
      </Row>
      {loadMessage && <SecondaryText align="center">{loadMessage}</SecondaryText>}
    </>
  );
}
