import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/index.js';

/** gap is a spacing token. With fill, the view takes its parent's free space. */
export function Column({ gap = 'none', align, justify, fill, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...viewProps} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...columnProps }) {
  return <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...columnProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
