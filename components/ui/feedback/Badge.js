import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../../theme/index.js';
import { Row } from '../layout/Flex.js';
import { Icon } from '../controls/Icon.js';
import { Text } from '../controls/Text.js';

/** tone is 'neutral', 'info', 'success', 'warning', 'error' or 'primary'. */
export function Badge({ label, tone = 'neutral', hasMenu }) {
  const { colors } = useTheme();

  return (
    <Row gap="xxs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="captionStrong" color={tone} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={14} color={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
