import { View } from 'react-native';
import { radii } from '../../theme/index.js';
import { Row, Text } from '../ui/index.js';

export function LegendItem({ label, swatchColor, variant = 'caption', fill }) {
  return (
    <Row gap="xs" fill={fill}>
      <View style={{ width: 8, height: 8, borderRadius: radii.pill, backgroundColor: swatchColor }} />
      <Text variant={variant} numberOfLines={1} fill={fill}>
        {label}
      </Text>
    </Row>
  );
}
