import { Row } from '../layout/Flex.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** Edits a count of 1 or more. */
export function Stepper({ label, count, onChange }) {
  return (
    <Row gap="none">
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        variant="plain"
        isDisabled={count <= 1}
        onPress={() => onChange(count - 1)}
      />
      <Text variant="bodyStrong" aria-label={`${label}: ${count}`}>
        × {count}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        variant="plain"
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}
