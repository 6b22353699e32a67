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
  PickerField,
  Row,
  TextField,
  useOpenSheet,
} from '../../ui/index.js';

/** The client, site, price list and validity date. editor is the result of useQuoteDraft. */
export function QuoteDetailsCard({ editor, onChangePriceList }) {
  const { form, draft, updateDraft } = editor;
  const openSheet = useOpenSheet();
  const { currentDate } = useSession();
  const priceList = usePriceLists().priceLists.find(({ id }) => id === draft.priceListId);

  async function changeClient() {
    const lead = await openSheet(ClientPickerSheet);
    if (lead) updateDraft({ leadId: lead.id, clientName: lead.name });
  }

  return (
    <Card gap="sm">
      {draft.rootQuoteId ? (
        <ListRow
          title={draft.clientName}
          subtitle="A revision keeps its client"
          leading={<Avatar name={draft.clientName} />}
          padding="none"
        />
      ) : (
        <ListRow
          aria-label={draft.leadId ? `Client: ${draft.clientName}` : 'Choose a client'}
          title={draft.clientName || 'Choose a client'}
          subtitle={draft.leadId ? 'Client' : 'Pick a lead or add a new one'}
          leading={draft.leadId ? <Avatar name={draft.clientName} /> : <IconTile icon="user-plus" />}
          trailing={<Chevron />}
          onPress={changeClient}
          padding="none"
        />
      )}
      <TextField form={form} name="siteName" label="Site" placeholder="Villa, floor or project name" />
      <Row align="stretch">
        <PickerField
          label="Price list"
          valueLabel={priceList?.name}
          placeholder="Unavailable"
          onPress={onChangePriceList}
          fill
        />
        <CalendarDateField form={form} name="validUntil" label="Valid until" minimumDate={currentDate} fill />
      </Row>
    </Card>
  );
}
