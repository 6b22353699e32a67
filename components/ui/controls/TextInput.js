import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import { typography, useTheme } from '../../../theme/index.js';
import { MAX_FONT_SCALE } from './Text.js';

/** A themed input with no border. Its container shows the focus. */
export function TextInput({ style, ...inputProps }) {
  const { colors, scheme } = useTheme();

  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      style={[styles.input, Boolean(inputProps.value) && styles.filled, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: typography.body.lineHeight,
    padding: 0,
    fontSize: typography.body.fontSize,
  },
  filled: { fontWeight: typography.bodyMedium.fontWeight },
});
