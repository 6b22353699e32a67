import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { getLocalCalendarDate } from '../../domain/common/calendarDates.js';
import { formatCalendarDate } from '../../domain/common/formatting.js';
import { usePickDate } from './usePickDate.js';
import { PickerField } from '../ui/index.js';

/** Edits the calendar date in the form field `name`. minimumDate is an optional calendar date. */
export function CalendarDateField({ form, name, label, minimumDate, ...fieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange } = field;
  const pickDate = usePickDate();

  async function changeDate() {
    const date = await pickDate({
      title: label,
      mode: 'date',
      value: max([value, minimumDate].filter(Boolean).map((calendarDate) => parseISO(calendarDate))),
      minimumDate: minimumDate && parseISO(minimumDate),
    });
    if (date) onChange(getLocalCalendarDate(date));
  }

  return (
    <PickerField
      label={label}
      valueLabel={value && formatCalendarDate(value)}
      errorMessage={fieldState.error?.message}
      onPress={changeDate}
      {...fieldProps}
    />
  );
}
