import { joinDetails } from '../../domain/common/formatting.js';
import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useSession } from '../../hooks/useSession.js';
import { useListLeadsInfiniteQuery } from '../../store/leadApi.js';
import {
  Avatar,
  Button,
  EmptyState,
  FULL_LIST_HEIGHT,
  ListRow,
  PagedList,
  SearchField,
  Sheet,
  useOpenSheet,
} from '../ui/index.js';
import { NewClientSheet } from './NewClientSheet.js';

/** Closes with one of the user's leads, chosen or just created. */
export function ClientPickerSheet({ onClose }) {
  const openSheet = useOpenSheet();
  const { user } = useSession();
  const { searchText, fieldProps } = useSearchText();
  const leadsQuery = useListLeadsInfiniteQuery({ ownerId: user.id, searchText });

  async function createClient() {
    const lead = await openSheet(NewClientSheet, { initialName: fieldProps.value });
    if (lead) onClose(lead);
  }

  const renderLead = (lead) => (
    <ListRow
      title={lead.name}
      subtitle={joinDetails(lead.company, lead.phone && formatPhoneNumber(lead.phone))}
      leading={<Avatar name={lead.name} />}
      onPress={() => onClose(lead)}
      padding="sm"
    />
  );

  return (
    <Sheet
      title="Choose a client"
      listHeight={FULL_LIST_HEIGHT}
      toolbar={<SearchField label="Search clients" placeholder="Name, company or phone" {...fieldProps} />}
      footer={<Button label="New client" icon="user-plus" variant="tinted" fill onPress={createClient} />}
    >
      <PagedList
        query={leadsQuery}
        renderItem={renderLead}
        isInSheet
        emptyState={
          <EmptyState
            icon="users"
            title={searchText ? 'No clients match' : 'No clients yet'}
            message="Add them as a new client."
            isCompact
          />
        }
      />
    </Sheet>
  );
}
