import { useState } from 'react';
import { useTheme } from '../../../theme/index.js';
import { Button } from '../controls/Button.js';
import { Column } from '../layout/Flex.js';
import { Sheet } from './Sheet.js';

/** Hosts the platform's inline picker. Closes with the chosen Date. */
export function DatePickerSheet({ title, value, InlinePicker, onClose, ...pickerProps }) {
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(value);

  return (
    <Sheet title={title} footer={<Button label="Done" fill onPress={() => onClose(date)} />}>
      <Column align="center">
        <InlinePicker
          value={date}
          scheme={scheme}
          accentColor={colors.primary}
          onChange={setDate}
          {...pickerProps}
        />
      </Column>
    </Sheet>
  );
}
