import isEqual from 'fast-deep-equal';
import { Fragment, memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { flattenGroups, groupLinesByRoom } from '../../domain/quotes/lineGroups.js';
import { formatRoomSize, formatSurface } from '../../domain/quotes/roomFormats.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useSession } from '../../hooks/useSession.js';
import { spacing } from '../../theme/index.js';
import { Badge, Button, Card, CardHeader, IconButton, Row } from '../ui/index.js';
import { AlternativeRow } from './AlternativeRow.js';
import { QuoteLineRow } from './QuoteLineRow.js';
import { usePreviewRoom } from './usePreviewRoom.js';

/** Grouping builds new objects, so group is compared by value. */
function areCardPropsEqual({ group, ...props }, { group: nextGroup, ...nextProps }) {
  return shallowEqual(props, nextProps) && isEqual(group, nextGroup);
}

const RoomCard = memo(function RoomCard({
  group,
  rooms,
  productsById,
  currency,
  onPressLine,
  onOpenMenu,
  onPreview,
  onChooseAlternative,
}) {
  const { room, name, entries } = group;
  const { locale } = useSession().company;
  const getRowProps = (line) => ({
    line,
    product: line.product ?? productsById.get(line.productId),
    currency,
    onPress: onPressLine,
  });
  const trailing = (
    <Row style={onOpenMenu && styles.menuActions}>
      {room?.count > 1 && <Badge label={`× ${room.count}`} />}
      {onOpenMenu && name !== '' && (
        <IconButton
          icon="more-vertical"
          label={`${name} actions`}
          variant="plain"
          onPress={() => onOpenMenu(group)}
        />
      )}
      {!onOpenMenu && name !== '' && (
        <Button
          icon="eye"
          label="See it"
          aria-label={`See it in a room: ${name}`}
          variant="text"
          onPress={() => onPreview(name, flattenGroups([group]))}
        />
      )}
    </Row>
  );

  return (
    <Card gap="none" style={styles.card}>
      <CardHeader title={name || 'Tiles'} detail={room && formatRoomSize(room, locale)} trailing={trailing} />
      {entries.map(({ line, alternatives }) => (
        <Fragment key={line.id}>
          <QuoteLineRow {...getRowProps(line)} surfaceLabel={formatSurface(line, rooms, locale)} />
          {alternatives.map((alternative) => (
            <AlternativeRow
              key={alternative.id}
              {...getRowProps(alternative)}
              mainLine={line}
              onChoose={onChooseAlternative}
            />
          ))}
        </Fragment>
      ))}
    </Card>
  );
}, areCardPropsEqual);

/**
 * The lines of a quote or an order, with a card for each room. A sent line carries its frozen product.
 * handlers are the optional onPressLine(line), onOpenMenu(group) and onChooseAlternative(line).
 */
export function QuoteLineList({ quote, ...handlers }) {
  const { rooms, lines, currency } = quote;
  const productsById = useProductsById(lines.map(({ productId }) => productId));
  const previewRoom = usePreviewRoom();

  return groupLinesByRoom(quote).map((group) => (
    <RoomCard
      key={group.key}
      group={group}
      rooms={rooms}
      productsById={productsById}
      currency={currency}
      onPreview={previewRoom}
      {...handlers}
    />
  ));
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  menuActions: { gap: 0, marginRight: -spacing.md },
});
