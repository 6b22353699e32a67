import { useWatch } from 'react-hook-form';
import { getDefaultDueTime } from '../../domain/crm/tasks.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { DateTimeFields } from '../forms/DateTimeFields.js';
import { Chip, ChipRow, TextField } from '../ui/index.js';

const DAY_COUNTS_BY_SHORTCUT = { Tomorrow: 1, 'In 3 days': 3, 'Next week': 7 };

export function TaskTitleField({ form }) {
  return (
    <TextField
      form={form}
      name="title"
      label="Task"
      placeholder="Call back, send samples…"
      multiline
      submitBehavior="blurAndSubmit"
    />
  );
}

export function TaskDueFields({ form }) {
  const currentTime = useCurrentTime();
  const dueAt = useWatch({ control: form.control, name: 'dueAt' });

  return (
    <>
      <DateTimeFields form={form} name="dueAt" dateLabel="Due date" timeLabel="Due time" />
      <ChipRow>
        {Object.entries(DAY_COUNTS_BY_SHORTCUT).map(([label, dayCount]) => {
          const shortcutTime = getDefaultDueTime(currentTime, dayCount);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={shortcutTime === dueAt}
              onPress={() => form.setValue('dueAt', shortcutTime, { shouldDirty: true })}
            />
          );
        })}
      </ChipRow>
    </>
  );
}
