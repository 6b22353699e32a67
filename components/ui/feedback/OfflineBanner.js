import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, readableWidth, spacing } from '../../../theme/index.js';
import { Button } from '../controls/Button.js';
import { Card } from '../layout/Card.js';
import { Column, Row } from '../layout/Flex.js';
import { IconTile } from '../lists/IconTile.js';
import { SecondaryText, Text } from '../controls/Text.js';

const OFFLINE_TITLE = 'Offline — reconnect to continue';

/** Covers the screen without unmounting it, so form input survives. */
export function OfflineBanner({ isRetrying, onRetry }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(OFFLINE_TITLE);
  }, []);

  return (
    <View
      aria-modal
      style={[StyleSheet.absoluteFill, styles.backdrop, { paddingTop: insets.top + spacing.md }]}
    >
      <StatusBar style="light" />
      <Card style={readableWidth}>
        <Row gap="md">
          <IconTile icon="wifi-off" tone="warning" size={48} />
          <Column fill>
            <Text role="alert" variant="bodyStrong">
              {OFFLINE_TITLE}
            </Text>
            <SecondaryText>Anything you typed is still here.</SecondaryText>
          </Column>
        </Row>
        <Button label="Retry" icon="refresh-cw" variant="tinted" isLoading={isRetrying} onPress={onRetry} />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { paddingHorizontal: spacing.lg, backgroundColor: colors.backdrop },
}));
