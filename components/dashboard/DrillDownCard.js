import { Card, Chevron, Row, SecondaryText, Text } from '../ui/index.js';

/** A panel that opens its sheet when tapped. caption is optional. */
export function DrillDownCard({ title, caption, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <Row gap="xs">
        <Text variant="bodyStrong" fill>
          {title}
        </Text>
        {caption && <SecondaryText>{caption}</SecondaryText>}
        <Chevron />
      </Row>
      {children}
    </Card>
  );
}
