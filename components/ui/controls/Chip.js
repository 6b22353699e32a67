import { ScrollView, View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/index.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Chip({ label, icon, leading, isSelected, hasMenu, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable aria-label={label} style={styles.touchTarget} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="detailStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One chip per entry of labelsByValue, followed by its count when that is not zero. */
export function ChipTabs({ labelsByValue, countsByValue = {}, value, onChange }) {
  return Object.entries(labelsByValue).map(([tabValue, label]) => (
    <Chip
      key={tabValue}
      role="tab"
      aria-selected={tabValue === value}
      label={countsByValue[tabValue] ? `${label} ${countsByValue[tabValue]}` : label}
      isSelected={tabValue === value}
      onPress={() => onChange(tabValue)}
    />
  ));
}

/** A horizontally scrolling row of chips below a header. action holds the props of an optional icon button, which does not scroll. */
export function ChipBar({ action, children }) {
  const styles = useStyles();

  return (
    <View style={styles.barRow}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {children}
      </ScrollView>
      {action && (
        <View style={styles.action}>
          <IconButton variant="plain" {...action} />
        </View>
      )}
    </View>
  );
}

/** A ChipBar inside padded content, such as a sheet's. It scrolls from edge to edge. */
export function ChipRow({ children }) {
  return (
    <View style={useStyles().row}>
      <ChipBar>{children}</ChipBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 220, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  label: { flexShrink: 1, fontWeight: '500' },
  row: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
  barRow: { flexDirection: 'row', alignItems: 'center' },
  action: { paddingRight: spacing.xs, borderLeftWidth: 1, borderLeftColor: colors.border },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.sm },
}));
