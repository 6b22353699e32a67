import { useForm, useWatch } from 'react-hook-form';
import { priceListDetailsSchema } from '../../domain/catalogue/priceListSchemas.js';
import { formatCalendarDate } from '../../domain/common/formatting.js';
import { generateId } from '../../domain/common/ids.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { useSavePriceListMutation } from '../../store/adminApi.js';
import { CalendarDateField } from '../forms/CalendarDateField.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import {
  Button,
  FormSheet,
  Notice,
  Row,
  TextField,
  useConflictResolution,
  useOpenSheet,
  useShowToast,
} from '../ui/index.js';
import { CurrencyField } from './CurrencyField.js';

const formatDate = (date) => formatCalendarDate(date);

const CONFLICT_FIELDS = {
  name: { label: 'Name' },
  currency: { label: 'Currency' },
  validFrom: { label: 'Valid from', formatValue: formatDate },
  validTo: { label: 'Valid to', formatValue: formatDate },
};

/** Saves priceList's name, currency and dates. A new list has version 0, and a duplicate also has a source. */
export function PriceListDetailsSheet({ title, priceList, source, onClose }) {
  const { id, version, name, currency, validFrom, validTo, prices } = priceList;
  const showToast = useShowToast();
  const [sendPriceList] = useSavePriceListMutation();
  const savePriceList = useConflictResolution((save) => sendPriceList(save).unwrap(), CONFLICT_FIELDS);
  const form = useForm({
    defaultValues: { name, currency, validFrom, validTo },
    resolver: createFormResolver(priceListDetailsSchema),
  });
  const input = useWatch({ control: form.control });
  const isCurrencyChanged = input.currency !== currency && Object.keys(prices).length > 0;

  async function submitDetails(details) {
    const savedList = await savePriceList({
      id,
      record: version > 0 ? priceList : null,
      values: details,
      source,
    });
    showToast({ message: `${details.name} saved` });
    onClose(savedList);
  }

  return (
    <FormSheet title={title} form={form} submitLabel="Save price list" onSubmit={submitDetails}>
      <TextField form={form} name="name" label="Name" placeholder="Retail" nextFieldName="currency" />
      <CurrencyField form={form} name="currency" placeholder="A code like INR or USD" />
      {isCurrencyChanged && (
        <Notice tone="warning" message="Prices keep their numbers. They are not converted." />
      )}
      <Row align="flex-start">
        <CalendarDateField form={form} name="validFrom" label="Valid from" fill />
        <CalendarDateField
          form={form}
          name="validTo"
          label="Valid to"
          placeholder="No end date"
          minimumDate={input.validFrom}
          fill
        />
      </Row>
      {input.validTo !== null && (
        <Button
          label="Remove the end date"
          variant="text"
          onPress={() => form.setValue('validTo', null, { shouldDirty: true })}
        />
      )}
    </FormSheet>
  );
}

/** Returns createPriceList(), which resolves with the saved list, or undefined if the sheet is dismissed. */
export function useCreatePriceList() {
  const openSheet = useOpenSheet();
  const { currentDate } = useSession();
  const { priceLists } = usePriceLists();

  return function createPriceList() {
    const currency = priceLists[0]?.currency ?? '';
    const priceList = {
      id: generateId(),
      version: 0,
      name: '',
      currency,
      validFrom: currentDate,
      validTo: null,
      prices: {},
    };
    return openSheet(PriceListDetailsSheet, { title: 'New price list', priceList });
  };
}
