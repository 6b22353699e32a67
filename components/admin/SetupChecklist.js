import { useNavigation } from '@react-navigation/native';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { useListUsersQuery } from '../../store/userApi.js';
import { Column, ListCard, MenuRow, SecondaryText, Text } from '../ui/index.js';

/** Shown to a super admin while the catalogue is empty. */
export function SetupChecklist() {
  const navigation = useNavigation();
  const { company } = useSession();
  const { priceLists } = usePriceLists();
  const { data: users = [] } = useListUsersQuery();
  const steps = [
    {
      title: 'Describe your company',
      hint: 'Letterhead, country and terms',
      icon: 'briefcase',
      routeName: 'CompanySettings',
      isDone: company.name !== '',
    },
    {
      title: 'Create a price list',
      hint: 'Its name and currency are enough',
      icon: 'tag',
      routeName: 'PriceLists',
      isDone: priceLists.length > 0,
    },
    {
      title: 'Invite your team',
      hint: 'Each person gets an email',
      icon: 'users',
      routeName: 'Users',
      isDone: users.length > 1,
    },
    {
      title: 'Import your range',
      hint: 'From a CSV or Excel file',
      icon: 'upload',
      routeName: 'Import',
      isDone: false,
    },
  ];

  return (
    <Column gap="md">
      <Column>
        <Text role="heading" variant="heading">
          Set up Tilecase
        </Text>
        <SecondaryText>Four steps, and your team can start quoting.</SecondaryText>
      </Column>
      <ListCard>
        {steps.map(({ title, hint, icon, routeName, isDone }) => (
          <MenuRow
            key={routeName}
            title={title}
            subtitle={isDone ? 'Done' : hint}
            icon={isDone ? 'check' : icon}
            tone={isDone ? 'success' : 'primary'}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
