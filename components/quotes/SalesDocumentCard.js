import { formatCurrency } from '../../domain/common/formatting.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useSession } from '../../hooks/useSession.js';
import { OwnerName } from '../account/OwnerName.js';
import { Thumbnail } from '../media/MediaImage.js';
import { Card, Column, Divider, Row, SecondaryText, Text } from '../ui/index.js';

/** The list card of a quote or an order. */
export function SalesDocumentCard({ record, badge, note, onPress }) {
  const { locale } = useSession().company;
  const productsById = useProductsById();

  return (
    <Card onPress={onPress}>
      <Column gap="xxs">
        <Row justify="space-between">
          <Text variant="detailStrong" color="primary">
            {record.number ?? 'Not numbered yet'}
          </Text>
          {badge}
        </Row>
        <Text variant="bodyStrong" numberOfLines={2}>
          {record.clientName}
        </Text>
        {record.siteName !== '' && <SecondaryText numberOfLines={1}>{record.siteName}</SecondaryText>}
        {note && <SecondaryText color="warning">{note}</SecondaryText>}
        <OwnerName ownerId={record.ownerId} />
      </Column>
      <Divider />
      <Row justify="space-between" wrap>
        <Row gap="xs">
          {record.previewProductIds.map((productId) => (
            <Thumbnail key={productId} url={productsById.get(productId)?.thumbnailUrl} size={32} />
          ))}
          {record.previewProductIds.length === 0 && <SecondaryText>No products yet</SecondaryText>}
        </Row>
        <Text variant="amount">{formatCurrency(record.amountPayable, record.currency, locale)}</Text>
      </Row>
    </Card>
  );
}
