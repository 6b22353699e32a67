import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../../theme/index.js';
import { Row } from './Flex.js';
import { ScreenStatusBar } from './ScreenStatusBar.js';

/** Controls over a full-bleed image. The scrim keeps the status bar legible on a white tile. */
export function OverlayHeader({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <>
      <ScreenStatusBar hasDarkBackground />
      <LinearGradient
        colors={[colors.imageControlFill, 'transparent']}
        style={[styles.scrim, { height: insets.top * 1.5 }]}
      />
      <Row justify="space-between" style={[styles.controls, { top: insets.top + spacing.sm }]}>
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  controls: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
});
