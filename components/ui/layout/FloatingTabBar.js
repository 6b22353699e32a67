import { BlurView } from 'expo-blur';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, spacing, useTheme } from '../../../theme/index.js';
import { Icon } from '../controls/Icon.js';
import { Text } from '../controls/Text.js';
import { Touchable } from '../controls/Touchable.js';

const TAB_BAR_HEIGHT = 68;

/** Returns the bottom padding that lets scrolling content end clear of the tab bar. */
export function useTabBarClearance() {
  return useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + spacing.xxl;
}

function TabButton({ options: { title, tabBarIconName, tabBarBadge }, isSelected, onPress }) {
  const styles = useStyles();
  const label = tabBarBadge ? `${title}, ${tabBarBadge} due` : title;

  return (
    <Touchable role="tab" aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.iconCircle, isSelected && styles.selectedCircle]}>
        <Icon name={tabBarIconName} size={19} color={isSelected ? 'onPrimary' : 'secondaryText'} />
        {Boolean(tabBarBadge) && (
          <View style={styles.badge}>
            <Text variant="captionStrong" color="onAccent" allowFontScaling={false}>
              {tabBarBadge > 99 ? '99+' : tabBarBadge}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="captionStrong"
        color={isSelected ? 'primary' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {title}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isDetailScreenOpen = state.routes[state.index].state?.routes.length > 1;
  if (isDetailScreenOpen) return null;

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.shadow}>
        <BlurView tint={scheme} style={styles.blur}>
          <View role="tablist" style={styles.bar}>
            {state.routes.map((route, index) => (
              <TabButton
                key={route.key}
                options={descriptors[route.key].options}
                isSelected={index === state.index}
                onPress={() => selectTab(route)}
              />
            ))}
          </View>
        </BlurView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  shadow: { width: '100%', maxWidth: 480, borderRadius: radii.pill, boxShadow: shadows.floating },
  blur: { borderRadius: radii.pill, overflow: 'hidden' },
  bar: {
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  // The tabs are about equally wide until large text needs more room for the long labels.
  label: { minWidth: 48, textAlign: 'center' },
  iconCircle: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedCircle: { backgroundColor: colors.primaryFill },
  badge: {
    position: 'absolute',
    top: -2,
    left: 22,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
