import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme/index.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANT_COLORS = {
  neutral: { fillColor: 'background', iconColor: 'text' },
  plain: { iconColor: 'secondaryText' },
  tinted: { fillColor: 'primaryTint', iconColor: 'primary' },
  solid: { fillColor: 'primaryFill', iconColor: 'onPrimary' },
  overlay: { fillColor: 'imageControlFill', iconColor: 'onPrimary' },
  header: { fillColor: 'onPrimaryFill', iconColor: 'onPrimary' },
};

export function IconButton({ icon, label, variant = 'neutral', isDisabled, style, onPress }) {
  const { colors } = useTheme();
  const { fillColor, iconColor } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fillColor] }, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});
