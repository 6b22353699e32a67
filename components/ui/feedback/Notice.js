import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../../theme/index.js';
import { Button } from '../controls/Button.js';
import { Row } from '../layout/Flex.js';
import { Icon } from '../controls/Icon.js';
import { Text } from '../controls/Text.js';

const TONE_ICONS = {
  error: 'alert-circle',
  warning: 'alert-triangle',
  success: 'check-circle',
  info: 'info',
  neutral: 'info',
};

/** Renders nothing without a message. action holds the props of an optional text button. */
export function Notice({ message, tone = 'error', action }) {
  const { colors } = useTheme();
  const isError = tone === 'error';

  // iOS has no live regions.
  useEffect(() => {
    if (message && isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  if (!message) return null;

  return (
    <Row style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={TONE_ICONS[tone]} size={18} color={tone} />
      <Text
        role="alert"
        aria-live={isError ? 'off' : 'polite'}
        variant="detail"
        color={tone}
        fill
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.md },
  message: { paddingVertical: spacing.md },
});
