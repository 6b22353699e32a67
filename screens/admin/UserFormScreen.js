import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccountActions } from '../../components/admin/AccountActions.js';
import { MonthlyTargetCard } from '../../components/admin/MonthlyTargetCard.js';
import { PriceListChoices } from '../../components/admin/PriceListChoices.js';
import { PhoneField } from '../../components/forms/PhoneField.js';
import { createFormResolver } from '../../components/forms/createFormResolver.js';
import {
  Card,
  ConfirmSheet,
  FormScreen,
  listNameOptions,
  listOptions,
  OptionField,
  SectionHeader,
  TextField,
  useConflictResolution,
  useOpenSheet,
  useShowToast,
} from '../../components/ui/index.js';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { formatPrice } from '../../domain/common/formatting.js';
import { generateId } from '../../domain/common/ids.js';
import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { UserError } from '../../domain/common/UserError.js';
import { buildUserSchema } from '../../domain/company/accountSchemas.js';
import { ROLE_LABELS } from '../../domain/company/roles.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { useSendPasswordResetMutation } from '../../store/accountApi.js';
import { useSaveUserMutation } from '../../store/userApi.js';

function buildNewUser(priceLists) {
  const priceListIds = priceLists.length === 1 ? [priceLists[0].id] : [];
  return {
    name: '',
    email: '',
    phone: null,
    role: 'executive',
    region: '',
    priceListIds,
    monthlyTarget: null,
  };
}

function buildInput({ name, email, phone, role, region, priceListIds, monthlyTarget }, priceLists, locale) {
  const defaultPriceList = priceLists.find(({ id }) => id === priceListIds[0]) ?? priceLists[0];
  const targetInput = {
    amount: formatDecimalInput(monthlyTarget?.amount ?? '', locale),
    currency: monthlyTarget?.currency ?? defaultPriceList?.currency ?? '',
  };
  return {
    name,
    email,
    phone: formatPhoneNumber(phone ?? ''),
    role,
    region,
    priceListIds,
    monthlyTarget: targetInput,
  };
}

function buildConflictFields(priceLists, locale) {
  function formatPriceLists(priceListIds) {
    const names = priceLists.filter(({ id }) => priceListIds.includes(id)).map(({ name }) => name);
    return names.join(', ');
  }

  return {
    name: { label: 'Name' },
    email: { label: 'Email' },
    phone: { label: 'Phone', formatValue: formatPhoneNumber },
    role: { label: 'Role', formatValue: (role) => ROLE_LABELS[role] },
    region: { label: 'Region' },
    priceListIds: { label: 'Price lists', formatValue: formatPriceLists },
    monthlyTarget: {
      label: 'Monthly target',
      formatValue: ({ amount, currency }) => formatPrice(amount, currency, locale),
    },
  };
}

function buildEmailPrompt(email, isOwnAccount) {
  const message = isOwnAccount
    ? `You are signed out. Sign in again with ${email} and your password.`
    : `They are signed out and their password stops working. They set a new one through ${email}.`;
  return { title: 'Change the email?', message, confirmLabel: 'Change email' };
}

/** Edits route.params.user, or creates an account when there is none. */
export function UserFormScreen({ navigation, route }) {
  const storedUser = route.params?.user;
  const showToast = useShowToast();
  const openSheet = useOpenSheet();
  const { user: sessionUser, company } = useSession();
  const { priceLists } = usePriceLists();
  const [writeUser] = useSaveUserMutation();
  const saveUser = useConflictResolution(
    (change) => writeUser(change).unwrap(),
    buildConflictFields(priceLists, company.locale),
  );
  const [sendPasswordReset] = useSendPasswordResetMutation();
  const [id] = useState(() => storedUser?.id ?? generateId());
  const form = useForm({
    defaultValues: buildInput(storedUser ?? buildNewUser(priceLists), priceLists, company.locale),
    resolver: createFormResolver(buildUserSchema(company)),
  });
  const hasRegions = company.regions.length > 0 || Boolean(storedUser?.region);

  /** Resolves with the toast to show. */
  async function submitUser(values) {
    const isOwnAccount = id === sessionUser.id;
    const isNewEmail = values.email !== storedUser?.email;
    if (
      storedUser &&
      isNewEmail &&
      !(await openSheet(ConfirmSheet, buildEmailPrompt(values.email, isOwnAccount)))
    ) {
      throw new UserError(`The email change of User ${id} was not confirmed`, 'Nothing was saved.');
    }
    const { email, active } = await saveUser({ id, record: storedUser ?? null, values });
    if (!isNewEmail || isOwnAccount || !active) return { message: 'User saved' };
    const { error } = await sendPasswordReset(email);
    if (error) {
      return {
        message: 'The account was saved, but its email wasn’t sent. Open the user to send it.',
        isError: true,
      };
    }
    return { message: `A set-password email went to ${email}` };
  }

  function finishEditing(toast) {
    showToast(toast);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={storedUser ? 'Edit user' : 'New user'}
      form={form}
      submitLabel={storedUser ? 'Save user' : 'Create and send email'}
      onSubmit={submitUser}
      onSaved={finishEditing}
    >
      <Card gap="sm">
        <TextField form={form} name="name" label="Name" type="name" nextFieldName="email" />
        <TextField form={form} name="email" label="Email" type="email" nextFieldName="phone" />
        <PhoneField form={form} placeholder="Printed on their quotes" />
        <OptionField form={form} name="role" label="Role" options={listOptions(ROLE_LABELS)} />
        {hasRegions && (
          <OptionField form={form} name="region" label="Region" options={listNameOptions(company.regions)} />
        )}
      </Card>
      <SectionHeader title="Price lists" />
      <PriceListChoices form={form} />
      {storedUser && (
        <>
          <SectionHeader title="Monthly target" />
          <MonthlyTargetCard form={form} />
          <AccountActions user={storedUser} />
        </>
      )}
    </FormScreen>
  );
}
