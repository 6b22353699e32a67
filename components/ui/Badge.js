import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme/index.js';
import { Text } from './Text.js';

/** tone is 'neutral', 'info', 'success', 'warning', 'error' or 'primary'. */
export function Badge({ label, tone = 'neutral' }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="captionStrong" color={tone} numberOfLines={2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
