import { AdminList } from '../../components/admin/AdminList.js';
import { Avatar, Badge, Button, Chevron, EmptyState, RowCard } from '../../components/ui/index.js';
import { joinDetails } from '../../domain/common/formatting.js';
import { matchesSearchText } from '../../domain/common/searchTokens.js';
import { ROLE_LABELS } from '../../domain/company/roles.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useListUsersQuery } from '../../store/userApi.js';

export function UsersScreen({ navigation }) {
  const usersQuery = useListUsersQuery();
  const { searchText, fieldProps, clearSearch } = useSearchText();

  const renderUser = (user) => (
    <RowCard
      title={user.name}
      subtitle={joinDetails(ROLE_LABELS[user.role], user.region)}
      leading={<Avatar name={user.name} />}
      trailing={user.active ? <Chevron /> : <Badge label="Disabled" />}
      onPress={() => navigation.navigate('UserForm', { user })}
    />
  );

  return (
    <AdminList
      title="Users"
      query={usersQuery}
      searchProps={{ label: 'Search users', placeholder: 'Name, email or region', ...fieldProps }}
      items={usersQuery.data?.filter(({ name, email, region }) =>
        matchesSearchText([name, email, region], searchText),
      )}
      renderItem={renderUser}
      emptyState={
        <EmptyState
          icon="search"
          title="No users match"
          message="Try another name."
          action={{ label: 'Clear', onPress: clearSearch }}
        />
      }
      buttons={
        <Button label="New user" icon="user-plus" fill onPress={() => navigation.navigate('UserForm')} />
      }
    />
  );
}
