import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme/index.js';
import { Column, Row } from './Flex.js';
import { Icon } from '../controls/Icon.js';
import { Touchable } from '../controls/Touchable.js';
import { IconButton } from '../controls/IconButton.js';
import { KeyboardAvoidingScreen } from './KeyboardAvoidingScreen.js';
import { ScreenStatusBar } from './ScreenStatusBar.js';
import { SecondaryText, Text } from '../controls/Text.js';

/**
 * The header of a pushed screen. action holds the props of an optional icon button.
 * With subtitleAction, the props of a Touchable, the subtitle opens a menu.
 */
export function DetailHeader({ title, subtitle, subtitleAction, action }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <>
      <ScreenStatusBar />
      <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
        <Column fill>
          <Text role="heading" variant="subheading" align="center" numberOfLines={1}>
            {title}
          </Text>
          {subtitleAction && (
            <Touchable hitSlop={{ top: spacing.xl, bottom: spacing.sm }} {...subtitleAction}>
              <Row gap="xs" justify="center">
                <SecondaryText>{subtitle}</SecondaryText>
                <Icon name="chevron-down" size={14} color="secondaryText" />
              </Row>
            </Touchable>
          )}
          {Boolean(subtitle) && !subtitleAction && (
            <SecondaryText align="center" numberOfLines={2}>
              {subtitle}
            </SecondaryText>
          )}
        </Column>
        {action ? <IconButton {...action} /> : <View style={styles.actionSpacer} />}
      </Row>
    </>
  );
}

/** A pushed screen that shrinks above the keyboard. headerProps go to DetailHeader. */
export function DetailLayout({ children, ...headerProps }) {
  return (
    <KeyboardAvoidingScreen style={useStyles().screen}>
      <DetailHeader {...headerProps} />
      {children}
    </KeyboardAvoidingScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  header: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  actionSpacer: { width: MIN_TOUCH_SIZE },
}));
