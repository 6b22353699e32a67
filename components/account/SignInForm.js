import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { signInSchema } from '../../domain/company/accountSchemas.js';
import { useSignInMutation } from '../../store/accountApi.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import { Button, Column, IconButton, Notice, TextField, useAsyncAction, useOpenSheet } from '../ui/index.js';
import { PasswordResetSheet } from './PasswordResetSheet.js';

const REVOKED_MESSAGE =
  'You were signed out because your account was disabled or changed. Ask your admin if you can’t sign in.';

export function SignInForm() {
  const openSheet = useOpenSheet();
  const wasRevoked = useSelector((state) => state.auth.wasRevoked);
  const [signIn] = useSignInMutation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [notice, setNotice] = useState(wasRevoked ? { tone: 'warning', message: REVOKED_MESSAGE } : null);
  const form = useForm({
    defaultValues: { email: '', password: '' },
    resolver: createFormResolver(signInSchema),
  });

  async function submitCredentials(credentials) {
    setNotice(null);
    await signIn(credentials).unwrap();
  }

  const submission = useAsyncAction(
    () => form.handleSubmit(submitCredentials)(),
    (message) => setNotice({ tone: 'error', message }),
  );

  async function resetPassword() {
    const email = await openSheet(PasswordResetSheet, { initialEmail: form.getValues('email') });
    if (email) setNotice({ tone: 'success', message: `Check ${email} for a link to reset your password.` });
  }

  return (
    <Column gap="md">
      <Notice {...notice} />
      <TextField
        form={form}
        name="email"
        label="Email"
        type="email"
        autoComplete="username"
        placeholder="name@company.com"
        nextFieldName="password"
      />
      <TextField
        form={form}
        name="password"
        label="Password"
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        secureTextEntry={!isPasswordVisible}
        enterKeyHint="go"
        onSubmitEditing={submission.run}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off' : 'eye'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            variant="plain"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <Button label="Sign in" isLoading={submission.isPending} onPress={submission.run} />
      <Button label="Forgot password" variant="text" onPress={resetPassword} />
    </Column>
  );
}
