import { useForm } from 'react-hook-form';
import { findPeriodLabel, listPeriodOptions, periodSchema } from '../../domain/orders/periods.js';
import { useSession } from '../../hooks/useSession.js';
import { createFormResolver } from './createFormResolver.js';
import { FormSheet, OptionSheet, Row, useOpenSheet } from '../ui/index.js';
import { CalendarDateField } from './CalendarDateField.js';

const CUSTOM_LABEL = 'Choose dates';

function PeriodDatesSheet({ period, onClose }) {
  const form = useForm({ defaultValues: period, resolver: createFormResolver(periodSchema) });

  return (
    <FormSheet
      title={CUSTOM_LABEL}
      form={form}
      submitLabel="Use these dates"
      onSubmit={(values) => onClose({ period: values })}
    >
      <Row align="flex-start">
        <CalendarDateField form={form} name="startDate" label="From" fill />
        <CalendarDateField form={form} name="endDate" label="To" fill />
      </Row>
    </FormSheet>
  );
}

/** Returns pickPeriod(currentPeriod), which resolves with { period }, or with undefined when dismissed. */
export function usePickPeriod() {
  const openSheet = useOpenSheet();
  const { currentDate } = useSession();

  return async function pickPeriod(currentPeriod) {
    const presets = listPeriodOptions(currentDate);
    const chosenLabel = await openSheet(OptionSheet, {
      title: 'Period',
      options: [...presets, { label: CUSTOM_LABEL }].map(({ label }) => ({ value: label, label })),
      selectedValue: findPeriodLabel(currentPeriod, currentDate) ?? CUSTOM_LABEL,
    });
    if (chosenLabel !== CUSTOM_LABEL) return presets.find(({ label }) => label === chosenLabel);
    return openSheet(PeriodDatesSheet, {
      period: currentPeriod ?? { startDate: currentDate, endDate: currentDate },
    });
  };
}
