import { useState } from 'react';
import { joinDetails } from '../../domain/formatting.js';
import { isSuperAdmin, ROLE_LABELS } from '../../domain/roles.js';
import { matchesSearchText } from '../../domain/searchTokens.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useSession } from '../../hooks/useSession.js';
import { useListUsersQuery } from '../../store/userApi.js';
import {
  Avatar,
  Button,
  Chip,
  EmptyState,
  FULL_LIST_HEIGHT,
  List,
  ListRow,
  QueryBoundary,
  SearchField,
  Sheet,
  useOpenSheet,
} from '../ui/index.js';

const EVERYONE = { id: null, name: 'Everyone' };

function OwnerSheet({ onClose }) {
  const usersQuery = useListUsersQuery();
  const { searchText, fieldProps } = useSearchText();
  const renderUser = (user) => (
    <ListRow
      title={user.name}
      subtitle={joinDetails(ROLE_LABELS[user.role], user.region)}
      leading={<Avatar name={user.name} />}
      padding="sm"
      onPress={() => onClose(user)}
    />
  );

  return (
    <Sheet
      title="Whose records?"
      listHeight={FULL_LIST_HEIGHT}
      toolbar={<SearchField label="Search people" placeholder="Name" {...fieldProps} />}
      footer={<Button label="Show everyone’s" variant="tinted" fill onPress={() => onClose(EVERYONE)} />}
    >
      <QueryBoundary query={usersQuery} isCompact>
        {(users) => (
          <List
            items={users.filter(({ name }) => matchesSearchText([name], searchText))}
            renderItem={renderUser}
            isInSheet
            emptyState={
              <EmptyState icon="search" title="No one matches" message="Try another name." isCompact />
            }
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}

/** Returns the ownerId to list (null for everyone) and, for a super admin, the ownerChip that changes it. */
export function useOwnerFilter() {
  const openSheet = useOpenSheet();
  const { user } = useSession();
  const [owner, setOwner] = useState(EVERYONE);
  if (!isSuperAdmin(user)) return { ownerId: user.id, ownerChip: null };

  async function changeOwner() {
    setOwner((await openSheet(OwnerSheet)) ?? owner);
  }

  const ownerChip = (
    <Chip
      label={owner.name}
      aria-label={`Owner: ${owner.name}`}
      isSelected={owner.id !== null}
      hasMenu
      onPress={changeOwner}
    />
  );
  return { ownerId: owner.id, ownerChip };
}
