import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { useController, useWatch } from 'react-hook-form';
import { getLocalCalendarDate } from '../../domain/common/calendarDates.js';
import { formatCalendarDate } from '../../domain/common/formatting.js';
import { usePickDate } from './usePickDate.js';
import { IconButton, PickerField, Row } from '../ui/index.js';

/** Edits the calendar date in the form field `name`. minimumDate is an optional calendar date. */
export function CalendarDateField({ form, name, label, minimumDate, ...fieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange } = field;
  const pickDate = usePickDate();

  async function changeDate() {
    const knownDates = [value, minimumDate].filter(Boolean).map((calendarDate) => parseISO(calendarDate));
    const date = await pickDate({
      title: label,
      mode: 'date',
      value: knownDates.length > 0 ? max(knownDates) : new Date(),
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

/** A CalendarDateField whose value may be '', with a button that clears it. */
export function OptionalDateField({ form, name, label, ...fieldProps }) {
  const value = useWatch({ control: form.control, name });

  return (
    <Row gap="none">
      <CalendarDateField
        form={form}
        name={name}
        label={label}
        placeholder="Not set"
        icon="calendar"
        fill
        {...fieldProps}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          label={`Clear ${label}`}
          variant="plain"
          onPress={() => form.setValue(name, '', { shouldDirty: true })}
        />
      )}
    </Row>
  );
}
