import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { buildClientFields } from '../../../domain/quotes/quoteDrafts.js';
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

/** The client, site, price list and validity date. */
export const QuoteDetailsCard = memo(function QuoteDetailsCard({
  form,
  isRevision,
  updateDraft,
  onChangePriceList,
}) {
  const input = useWatch({ control: form.control });
  const openSheet = useOpenSheet();
  const { currentDate } = useSession();
  const priceList = usePriceLists().priceLists.find(({ id }) => id === input.priceListId);

  async function changeClient() {
    const lead = await openSheet(ClientPickerSheet);
    if (lead) updateDraft(buildClientFields(lead));
  }

  return (
    <Card gap="sm">
      {isRevision ? (
        <ListRow
          title={input.clientName}
          subtitle="A revision keeps its client"
          leading={<Avatar name={input.clientName} />}
          padding="none"
        />
      ) : (
        <ListRow
          aria-label={input.leadId ? `Client: ${input.clientName}` : 'Choose a client'}
          title={input.clientName || 'Choose a client'}
          subtitle={input.leadId ? 'Client' : 'Pick a lead or add a new one'}
          leading={input.leadId ? <Avatar name={input.clientName} /> : <IconTile icon="user-plus" />}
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
});

export const QuoteNoteCard = memo(function QuoteNoteCard({ form }) {
  return (
    <Card>
      <TextField
        form={form}
        name="note"
        label="Note"
        type="multiline"
        placeholder="Optional. Printed on the quote"
      />
    </Card>
  );
});
