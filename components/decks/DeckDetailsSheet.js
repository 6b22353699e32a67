import { useForm, useWatch } from 'react-hook-form';
import { deckDetailsSchema } from '../../domain/decks/deckSchemas.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { PriceListSheet } from '../catalogue/PriceListSheet.js';
import { ClientPickerSheet } from '../crm/ClientPickerSheet.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import {
  CheckboxRow,
  FormSheet,
  IconButton,
  PickerField,
  Row,
  TextField,
  useOpenSheet,
} from '../ui/index.js';

/** Closes with the deck's title, client and price list. A new deck passes onCreate(details), which saves it. */
export function DeckDetailsSheet({ deck: { title, leadId, clientName, priceListId }, onCreate, onClose }) {
  const openSheet = useOpenSheet();
  const { findValidPriceList } = usePriceLists();
  const form = useForm({
    defaultValues: { title, leadId, clientName, priceListId },
    resolver: createFormResolver(deckDetailsSchema),
  });
  const input = useWatch({ control: form.control });
  const showsPrices = input.priceListId !== null;
  const priceListName =
    findValidPriceList(input.priceListId)?.name ?? 'This price list is no longer available';

  function setClient(lead) {
    form.setValue('leadId', lead?.id ?? null, { shouldDirty: true });
    form.setValue('clientName', lead?.name ?? null);
  }

  async function chooseClient() {
    const lead = await openSheet(ClientPickerSheet);
    if (lead) setClient(lead);
  }

  async function togglePrices(isChecked) {
    const priceList = isChecked ? await openSheet(PriceListSheet) : null;
    form.setValue('priceListId', priceList?.id ?? null, { shouldDirty: true });
  }

  async function submitDetails(details) {
    await onCreate?.(details);
    onClose(details);
  }

  return (
    <FormSheet
      title={onCreate ? 'New deck' : 'Deck details'}
      form={form}
      submitLabel={onCreate ? 'Create deck' : 'Done'}
      onSubmit={submitDetails}
    >
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="Living room selection"
        autoFocus={Boolean(onCreate)}
      />
      <Row>
        <PickerField
          label="Client"
          valueLabel={input.clientName}
          placeholder="Optional"
          icon="chevron-down"
          fill
          onPress={chooseClient}
        />
        {input.leadId !== null && (
          <IconButton icon="x" label="Remove client" onPress={() => setClient(null)} />
        )}
      </Row>
      <CheckboxRow
        title="Show prices"
        subtitle={showsPrices ? priceListName : 'The slides show no prices'}
        isChecked={showsPrices}
        onChange={togglePrices}
      />
    </FormSheet>
  );
}
