import { Button } from '../ui/index.js';

export const PDF_COMMAND_NAMES = ['sharePdf', 'savePdf'];

/** pendingName is that of the screen's running command. */
export function QuotePdfButton({ pendingName, onPress }) {
  return (
    <Button
      label="Generate PDF"
      variant="tinted"
      fill
      isLoading={PDF_COMMAND_NAMES.includes(pendingName)}
      onPress={onPress}
    />
  );
}
