import { Button } from '../controls/Button.js';
import { Text } from '../controls/Text.js';
import { Sheet } from './Sheet.js';

/** Closes with true when confirmed. */
export function ConfirmSheet({ title, message, confirmLabel, cancelLabel = 'Cancel', onClose }) {
  const footer = (
    <>
      <Button label={cancelLabel} variant="neutral" fill onPress={() => onClose(false)} />
      <Button label={confirmLabel} fill onPress={() => onClose(true)} />
    </>
  );

  return (
    <Sheet title={title} footer={footer}>
      <Text color="secondaryText">{message}</Text>
    </Sheet>
  );
}
