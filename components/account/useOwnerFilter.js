import { useState } from 'react';
import { joinDetails } from '../../domain/common/formatting.js';
import { isSuperAdmin, ROLE_LABELS } from '../../domain/company/roles.js';
import { useSession } from '../../hooks/useSession.js';
import { useListUsersQuery } from '../../store/userApi.js';
import { SearchableOptionSheet } from '../forms/SearchableOptionSheet.js';
import { Chip, useOpenSheet } from '../ui/index.js';

const EVERYONE_OPTION = { value: null, label: 'Everyone' };

function OwnerSheet({ onClose }) {
  const { data: users = [] } = useListUsersQuery();
  const userOptions = users.map(({ id, name, role, region }) => ({
    value: id,
    label: name,
    description: joinDetails(ROLE_LABELS[role], region),
  }));
  return (
    <SearchableOptionSheet
      title="Whose records?"
      options={[EVERYONE_OPTION, ...userOptions]}
      onClose={onClose}
    />
  );
}

/** Returns the ownerId to list (null for everyone) and, for a super admin, the ownerChip that changes it. */
export function useOwnerFilter() {
  const openSheet = useOpenSheet();
  const { user } = useSession();
  const [ownerOption, setOwnerOption] = useState(EVERYONE_OPTION);
  if (!isSuperAdmin(user)) return { ownerId: user.id, ownerChip: null };

  const { value: ownerId, label } = ownerOption;
  const changeOwner = async () => setOwnerOption((await openSheet(OwnerSheet)) ?? ownerOption);
  const ownerChip = (
    <Chip
      label={label}
      aria-label={`Owner: ${label}`}
      isSelected={ownerId !== null}
      hasMenu
      onPress={changeOwner}
    />
  );
  return { ownerId, ownerChip };
}
