import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/index.js';
import { Button } from '../controls/Button.js';
import { Row } from './Flex.js';
import { Text } from '../controls/Text.js';

/** action holds the props of an optional text button. */
export function SectionHeader({ title, color = 'secondaryText', action }) {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="overline" color={color} fill>
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.sm } });
