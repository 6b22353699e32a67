import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** Resolves with the chosen Date, or with undefined when dismissed. */
function openAndroidDialog({ value, mode, minimumDate }) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      value,
      mode,
      minimumDate,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(undefined),
    });
  });
}

function IosInlinePicker({ mode, scheme, onChange, ...pickerProps }) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={scheme}
      onValueChange={(event, date) => onChange(date)}
      {...pickerProps}
    />
  );
}

/** Android has a system dialog; iOS has a view that the app places in a sheet. mode is 'date' or 'time'. */
export const nativeDatePicker =
  Platform.OS === 'android' ? { openDialog: openAndroidDialog } : { InlinePicker: IosInlinePicker };
