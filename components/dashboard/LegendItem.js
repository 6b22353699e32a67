import { View } from 'react-native';
import { radii } from '../../theme/index.js';
import { Row, Text } from '../ui/index.js';

export function LegendItem({ label, swatchColor, variant = 'caption' }) {
  return (
    <Row gap="xs">
      <View style={{ width: 8, height: 8, borderRadius: radii.pill, backgroundColor: swatchColor }} />
      <Text variant={variant} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Row>
  );
}
