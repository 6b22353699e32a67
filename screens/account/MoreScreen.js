import { useDispatch, useSelector } from 'react-redux';
import {
  Avatar,
  Badge,
  BrandHeader,
  Card,
  Column,
  ConfirmSheet,
  ListCard,
  MenuRow,
  Row,
  ScrollContent,
  SecondaryText,
  SectionHeader,
  SegmentedControl,
  Text,
  useOpenSheet,
  useTabBarClearance,
} from '../../components/ui/index.js';
import { getDiscountLimitPct, isSuperAdmin, ROLE_LABELS } from '../../domain/company/roles.js';
import { useSession } from '../../hooks/useSession.js';
import { signOut } from '../../store/authSlice.js';
import { saveAppearance } from '../../store/preferencesSlice.js';

const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

function ProfileCard({ user }) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} size={56} />
        <Column fill>
          <Text variant="subheading">{user.name}</Text>
          <SecondaryText numberOfLines={1} adjustsFontSizeToFit>
            {user.email}
          </SecondaryText>
        </Column>
      </Row>
      <Row wrap>
        <Badge tone="primary" label={ROLE_LABELS[user.role]} />
        {user.region !== '' && <Badge label={user.region} />}
        <Badge label={`Discounts up to ${getDiscountLimitPct(user.role)}%`} />
      </Row>
    </Card>
  );
}

export function MoreScreen({ navigation }) {
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const paddingBottom = useTabBarClearance();
  const appearance = useSelector((state) => state.preferences.appearance);
  const { user, company } = useSession();

  async function confirmSignOut() {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: 'Sign out?',
      message: 'You’ll need your email and password to sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) dispatch(signOut());
  }

  return (
    <Column fill>
      <BrandHeader title="More" subtitle={company.name} />
      <ScrollContent contentStyle={{ paddingBottom }}>
        <ProfileCard user={user} />
        <ListCard>
          <MenuRow icon="check-square" title="My tasks" onPress={() => navigation.navigate('Tasks')} />
          <MenuRow icon="layers" title="Decks" onPress={() => navigation.navigate('Decks')} />
          <MenuRow icon="package" title="Orders" onPress={() => navigation.navigate('Orders')} />
          {isSuperAdmin(user) && (
            <MenuRow icon="settings" title="Admin" onPress={() => navigation.navigate('Admin')} />
          )}
        </ListCard>
        <SectionHeader title="Appearance" />
        <SegmentedControl
          label="Appearance"
          labelsByValue={APPEARANCE_LABELS}
          value={appearance}
          onChange={(value) => dispatch(saveAppearance(value))}
        />
        <ListCard>
          <MenuRow icon="log-out" title="Sign out" trailing={null} onPress={confirmSignOut} />
        </ListCard>
      </ScrollContent>
    </Column>
  );
}
