import { StyleSheet } from 'react-native';
import { formatNumber, formatTileSize } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { Card, Column, IconTile, Row, SecondaryText, Text } from '../ui/index.js';

export function ProductAttributes({ product }) {
  const { locale } = useSession().company;
  const attributes = [
    { icon: 'maximize', label: 'Size', value: formatTileSize(product.sizeMm) },
    { icon: 'sun', label: 'Finish', value: product.finish },
    { icon: 'droplet', label: 'Colour', value: product.colour },
    { icon: 'package', label: 'Box covers', value: `${formatNumber(product.boxCoverageM2, locale, 4)} m²` },
    { icon: 'copy', label: 'Pieces per box', value: product.piecesPerBox },
    product.weightKgPerBox && {
      icon: 'truck',
      label: 'Box weight',
      value: `${formatNumber(product.weightKgPerBox, locale)} kg`,
    },
  ].filter(Boolean);

  return (
    <Card>
      <Row wrap gap="md">
        {attributes.map(({ icon, label, value }) => (
          <Row key={label} accessible style={styles.attribute}>
            <IconTile icon={icon} size={36} />
            <Column fill>
              <SecondaryText>{label}</SecondaryText>
              <Text variant="detailStrong">{value || '—'}</Text>
            </Column>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ attribute: { flexBasis: '45%', flexGrow: 1 } });
