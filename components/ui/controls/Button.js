import { ActivityIndicator } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const LABEL_STYLES = {
  solid: { color: 'onPrimary', variant: 'bodyStrong' },
  tinted: { color: 'primary', variant: 'bodyStrong' },
  neutral: { color: 'text', variant: 'bodyStrong' },
  text: { color: 'primary', variant: 'detailStrong' },
  outline: { color: 'text', variant: 'detailStrong' },
  header: { color: 'onPrimary', variant: 'detailStrong' },
};

/** With fill, buttons in a row share its width. */
export function Button({ label, icon, variant = 'solid', isLoading, isDisabled, fill, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelStyle = LABEL_STYLES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={Boolean(isLoading)}
      disabled={Boolean(isDisabled || isLoading)}
      style={[styles.button, styles[variant], fill && styles.fill, isDisabled && styles.disabled]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[labelStyle.color]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={labelStyle.color} />}
      <Text {...labelStyle} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  solid: { backgroundColor: colors.primaryFill },
  tinted: { backgroundColor: colors.primaryTint },
  neutral: { backgroundColor: colors.neutralTint },
  text: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0, gap: spacing.xs },
  outline: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  header: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.pill, backgroundColor: colors.onPrimaryFill },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
