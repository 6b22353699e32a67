import { set } from 'date-fns/set';
import { useController } from 'react-hook-form';
import { formatRelativeDay, formatTime } from '../../domain/common/formatting.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { usePickDate } from './usePickDate.js';
import { PickerField, Row } from '../ui/index.js';

/** Edits the form field `name`, an instant in epoch milliseconds, with the phone's date and time pickers. */
export function DateTimeFields({ form, name, dateLabel, timeLabel }) {
  const { value, onChange } = useController({ control: form.control, name }).field;
  const pickDate = usePickDate();
  const currentTime = useCurrentTime();
  const instant = new Date(value);

  async function changePart(mode, title) {
    const pickedDate = await pickDate({ title, mode, value: instant });
    if (!pickedDate) return;
    const [day, time] = mode === 'date' ? [pickedDate, instant] : [instant, pickedDate];
    onChange(
      set(day, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 }).getTime(),
    );
  }

  return (
    <Row>
      <PickerField
        label={dateLabel}
        valueLabel={formatRelativeDay(value, currentTime)}
        icon="calendar"
        fill
        onPress={() => changePart('date', dateLabel)}
      />
      <PickerField
        label={timeLabel}
        valueLabel={formatTime(value)}
        icon="clock"
        fill
        onPress={() => changePart('time', timeLabel)}
      />
    </Row>
  );
}
