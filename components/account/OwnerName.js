import { joinDetails } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { useListUsersQuery } from '../../store/userApi.js';
import { Icon, Row, SecondaryText } from '../ui/index.js';

/** Shows the owner's name on another user's record, which only a super admin sees. */
export function OwnerName({ ownerId, suffix }) {
  const isOwnRecord = ownerId === useSession().user.id;
  const { data: users } = useListUsersQuery(undefined, { skip: isOwnRecord });
  if (isOwnRecord) return null;

  return (
    <Row>
      <Icon name="user" size={14} color="secondaryText" />
      <SecondaryText numberOfLines={1} fill>
        {joinDetails(users?.find(({ id }) => id === ownerId)?.name, suffix)}
      </SecondaryText>
    </Row>
  );
}
