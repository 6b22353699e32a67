import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme } from '../../../theme/index.js';
import { Button } from '../controls/Button.js';
import { Column, Row } from './Flex.js';
import { ScreenStatusBar } from './ScreenStatusBar.js';
import { Text } from '../controls/Text.js';

// Apart, so that a scroll position near one offset does not toggle the header.
const COLLAPSE_SCROLL_OFFSET = 96;
const EXPAND_SCROLL_OFFSET = 16;

/** The header of a tab's first screen. action holds the props of an optional button. */
export function BrandHeader({ title, subtitle, action, titleRowProps, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={colors.headerGradient}
      style={[styles.header, { paddingTop: insets.top + spacing.md }]}
    >
      <ScreenStatusBar hasDarkBackground />
      <Animated.View {...titleRowProps}>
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
      </Animated.View>
      {children}
    </LinearGradient>
  );
}

/** Returns the isCollapsed of a CollapsingHeaderScreen, and the onScroll of its list. */
export function useHeaderCollapse() {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const minOffset = isCollapsed ? EXPAND_SCROLL_OFFSET : COLLAPSE_SCROLL_OFFSET;
  return {
    isCollapsed,
    onScroll: ({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > minOffset),
  };
}

/** A BrandHeader with headerContent, above children. With isCollapsed, both slide up by the height of the title row. */
export function CollapsingHeaderScreen({ isCollapsed, headerContent, children, ...headerProps }) {
  const [distance, setDistance] = useState(0);
  const screenStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isCollapsed ? -distance : 0) }],
  }));
  const titleStyle = useAnimatedStyle(() => ({ opacity: withTiming(isCollapsed ? 0 : 1) }));
  const titleRowProps = {
    'aria-hidden': isCollapsed,
    style: [titleStyle, isCollapsed && styles.inert],
    onLayout: ({ nativeEvent }) => setDistance(nativeEvent.layout.height + spacing.md),
  };

  return (
    <View style={styles.viewport}>
      <Animated.View style={[{ flex: 1, marginBottom: -distance }, screenStyle]}>
        <BrandHeader titleRowProps={titleRowProps} {...headerProps}>
          {headerContent}
        </BrandHeader>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  header: {
    padding: spacing.lg,
    gap: spacing.md,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
});
