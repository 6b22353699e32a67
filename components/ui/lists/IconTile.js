import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../../theme/index.js';
import { Icon } from '../controls/Icon.js';
import { Text } from '../controls/Text.js';

function TintedTile({ size, tone = 'primary', borderRadius = radii.md, children }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius, backgroundColor: colors[`${tone}Tint`] };

  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {children}
    </View>
  );
}

export function IconTile({ icon, tone = 'primary', size = 40 }) {
  return (
    <TintedTile size={size} tone={tone}>
      <Icon name={icon} size={Math.round(size * 0.45)} color={tone} />
    </TintedTile>
  );
}

function formatInitials(name) {
  const words = name
    .trim()
    .split(/[\s&]+/)
    .slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }) {
  return (
    <TintedTile size={size} borderRadius={radii.pill}>
      <Text variant={size > 48 ? 'subheading' : 'detailStrong'} color="primary" allowFontScaling={false}>
        {formatInitials(name)}
      </Text>
    </TintedTile>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
