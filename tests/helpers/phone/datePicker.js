import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { pressButton } from './interactions.js';

const openAndroidDialog = jest.fn();

export const datePickerMock = {
  __esModule: true,
  default: function DateTimePicker(props) {
    return <View testID="ios-date-picker" {...props} />;
  },
  DateTimePickerAndroid: { open: openAndroidDialog },
};

const buildEvent = (date) => ({ nativeEvent: { timestamp: date.getTime() } });

async function pickAndroidDate(fieldName, date) {
  openAndroidDialog.mockClear();
  await pressButton(fieldName);
  await waitFor(() => expect(openAndroidDialog).toHaveBeenCalled());
  openAndroidDialog.mock.lastCall[0].onValueChange(buildEvent(date), date);
}

async function pickIosDate(fieldName, date) {
  await pressButton(fieldName);
  fireEvent(await screen.findByTestId('ios-date-picker'), 'valueChange', buildEvent(date), date);
  await pressButton('Done');
}

/** pickDate(fieldName, date) presses the field and chooses date in the platform's picker. */
export const pickDate = Platform.select({ android: pickAndroidDate, ios: pickIosDate });
