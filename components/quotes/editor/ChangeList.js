import { Column, SecondaryText, Text } from '../../ui/index.js';

const MAX_MESSAGE_COUNT = 6;

export function ChangeList({ messages }) {
  const hiddenCount = messages.length - MAX_MESSAGE_COUNT;

  return (
    <Column gap="xs">
      {messages.slice(0, MAX_MESSAGE_COUNT).map((message, index) => (
        <Text key={index} variant="detail">
          {message}
        </Text>
      ))}
      {hiddenCount > 0 && <SecondaryText>And {hiddenCount} more</SecondaryText>}
    </Column>
  );
}
