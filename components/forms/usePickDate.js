import { DatePickerSheet, useOpenSheet } from '../ui/index.js';
import { useServices } from '../../hooks/useServices.js';

/** Returns pickDate({ title, value, mode, minimumDate }), which resolves with a Date, or undefined if dismissed. */
export function usePickDate() {
  const { openDialog, InlinePicker } = useServices().device.datePicker;
  const openSheet = useOpenSheet();
  return openDialog ?? ((options) => openSheet(DatePickerSheet, { ...options, InlinePicker }));
}
