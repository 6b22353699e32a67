import { useSendPasswordResetMutation } from '../../store/accountApi.js';
import { useListUsersQuery, useSetUserActiveMutation } from '../../store/userApi.js';
import { ConfirmSheet, ListCard, MenuRow, useOpenSheet, useShowToast, useToastAction } from '../ui/index.js';

const DISABLE_ROW_PROPS = { title: 'Disable account', icon: 'user-x', tone: 'error', titleColor: 'error' };
const ENABLE_ROW_PROPS = { title: 'Enable account', icon: 'user-check', tone: 'success' };

export function AccountActions({ user: initialUser }) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const [sendPasswordReset] = useSendPasswordResetMutation();
  const [setUserActive, { isLoading: isSaving }] = useSetUserActiveMutation();
  const user = useListUsersQuery().data?.find(({ id }) => id === initialUser.id) ?? initialUser;
  const { name, email, active: isActive } = user;

  const passwordEmail = useToastAction(async () => {
    await sendPasswordReset(email).unwrap();
    showToast({ message: `Sent to ${email}` });
  });

  const activation = useToastAction(async () => {
    const prompt = {
      title: `Disable ${name}?`,
      message: 'They are signed out and can’t sign in. Their records stay.',
      confirmLabel: 'Disable',
    };
    if (isActive && !(await openSheet(ConfirmSheet, prompt))) return;
    await setUserActive({ record: user, active: !isActive }).unwrap();
    showToast({ message: isActive ? 'Account disabled' : 'Account enabled' });
  });

  return (
    <ListCard>
      {isActive && (
        <MenuRow
          icon="mail"
          title="Send set-password email"
          subtitle={passwordEmail.isPending && 'Sending…'}
          trailing={null}
          onPress={passwordEmail.run}
        />
      )}
      <MenuRow
        {...(isActive ? DISABLE_ROW_PROPS : ENABLE_ROW_PROPS)}
        subtitle={isSaving && 'Saving…'}
        trailing={null}
        onPress={activation.run}
      />
    </ListCard>
  );
}
