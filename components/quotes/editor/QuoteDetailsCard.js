import { usePriceLists } from '../../../hooks/usePriceLists.js';
import { useSession } from '../../../hooks/useSession.js';
import { ClientPickerSheet } from '../../crm/ClientPickerSheet.js';
import { CalendarDateField } from '../../forms/CalendarDateField.js';
import {
  Avatar,
  Card,
  Chevron,
  IconTile,
  ListRow,
  Notice,
  PickerField,
  Row,
  TextField,
  useOpenSheet,
} from '../../ui/index.js';
import { useRepricing } from './useRepricing.js';

/** The client, site, price list and validity date. editor is the result of useQuoteDraft. */
export function QuoteDetailsCard({ editor }) {
  const { form, draft } = editor;
  const openSheet = useOpenSheet();
  const { currentDate } = useSession();
  const priceList = usePriceLists().priceLists.find(({ id }) => id === draft.priceListId);
  const { changePriceList, hasOutdatedPrices, updateOutdatedPrices } = useRepricing(editor);

  async function changeClient() {
    const lead = await openSheet(ClientPickerSheet);
    if (!lead) return;
    form.setValue('leadId', lead.id);
    form.setValue('clientName', lead.name);
  }

  return (
    <Card gap="sm">
      <ListRow
        aria-label={draft.leadId ? `Client: ${draft.clientName}` : 'Choose a client'}
        title={draft.clientName || 'Choose a client'}
        subtitle={draft.leadId ? 'Client' : 'Pick a lead or add a new one'}
        leading={draft.leadId ? <Avatar name={draft.clientName} /> : <IconTile icon="user-plus" />}
        trailing={<Chevron />}
        onPress={changeClient}
        padding="none"
      />
      <TextField form={form} name="siteName" label="Site" placeholder="Villa, floor or project name" />
      <Row align="stretch">
        <PickerField
          label="Price list"
          valueLabel={priceList?.name}
          placeholder="Unavailable"
          onPress={changePriceList}
          fill
        />
        <CalendarDateField form={form} name="validUntil" label="Valid until" minimumDate={currentDate} fill />
      </Row>
      {draft.validUntil < currentDate && (
        <Notice tone="warning" message="The validity date has passed. Choose a new one before sending." />
      )}
      {hasOutdatedPrices && (
        <Notice
          tone="warning"
          message="Prices changed after you added these products."
          action={{ label: 'Update', onPress: updateOutdatedPrices }}
        />
      )}
    </Card>
  );
}
