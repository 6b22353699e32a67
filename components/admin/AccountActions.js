import { useSendPasswordResetMutation } from '../../store/accountApi.js';
import { useListUsersQuery, useSetUserActiveMutation } from '../../store/userApi.js';
import { ConfirmSheet, ListCard, MenuRow, useOpenSheet, useShowToast, useToastAction } from '../ui/index.js';

export function AccountActions({ user: { id, name, email } }) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const [sendPasswordReset] = useSendPasswordResetMutation();
  const [setUserActive] = useSetUserActiveMutation();
  const listedUser = useListUsersQuery().data?.find((user) => user.id === id);
  const isActive = listedUser?.active;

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
    await setUserActive({ record: listedUser, active: !isActive }).unwrap();
    showToast({ message: isActive ? 'Account disabled' : 'Account enabled' });
  });

  return (
    <ListCard>
      {isActive && (
        <MenuRow icon="mail" title="Send set-password email" trailing={null} onPress={passwordEmail.run} />
      )}
      {isActive ? (
        <MenuRow
          icon="user-x"
          tone="error"
          title="Disable account"
          titleColor="error"
          trailing={null}
          onPress={activation.run}
        />
      ) : (
        <MenuRow
          icon="user-check"
          tone="success"
          title="Enable account"
          trailing={null}
          onPress={activation.run}
        />
      )}
    </ListCard>
  );
}
