import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme } from '../../../theme/index.js';
import { Button } from '../controls/Button.js';
import { Column, Row } from './Flex.js';
import { ScreenStatusBar } from './ScreenStatusBar.js';
import { Text } from '../controls/Text.js';

/** The header of a tab's first screen. action holds the props of an optional button. */
export function BrandHeader({ title, subtitle, action, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={colors.headerGradient}
      style={[styles.header, { paddingTop: insets.top + spacing.md }]}
    >
      <ScreenStatusBar hasDarkBackground />
      <Row>
        <Column fill>
          <Text role="heading" variant="title" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
          <Text variant="detail" color="onPrimarySecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        {action && <Button variant="header" {...action} />}
      </Row>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.lg,
    gap: spacing.md,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
});
