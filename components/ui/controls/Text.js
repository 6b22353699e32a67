import { Text as NativeText } from 'react-native';
import { typography, useTheme } from '../../../theme/index.js';

export const MAX_FONT_SCALE = 2;

/** variant is a typography token and color a colour token. With fill, the text takes the row's free width. */
export function Text({ variant = 'body', color = 'text', align, fill, style, ...textProps }) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        fill && { flex: 1, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}

export function SecondaryText(props) {
  return <Text variant="detail" color="secondaryText" {...props} />;
}
