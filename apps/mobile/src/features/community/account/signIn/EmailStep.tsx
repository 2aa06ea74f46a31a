import { isPlausibleEmail, normalizeEmail } from '@leeward/core';
import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { TextField } from '../../../../components/TextField';
import { useServices, useStores } from '../../../../providers/contexts';
import { ActionError } from '../../components/ActionError';
import { useServerAction } from '../../hooks/useServerAction';
import { PasswordField } from '../PasswordField';

import { SignInStep } from './SignInStep';

function EmailField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactNode {
  const { t } = useTranslation('account');
  // A route beneath Help now can switch to this form, and must not raise the keyboard there.
  const isFocused = useIsFocused();
  return (
    <TextField
      label={t('email.label')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={isFocused}
      {...props}
    />
  );
}

interface EmailStepProps extends PropsWithChildren {
  email: string;
  onChangeEmail: (email: string) => void;
  sendCode: () => Promise<void>;
}

/** Asks for the address, and for the password if the user prefers it to a code. Its children go first. */
export function EmailStep({ email, onChangeEmail, sendCode, children }: EmailStepProps): ReactNode {
  const { t } = useTranslation(['account', 'community']);
  const { communityApi } = useServices();
  const { session } = useStores().community;
  const [usesPassword, setUsesPassword] = useState(false);
  const [password, setPassword] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isEmailValid = isPlausibleEmail(email);
  const isPasswordMissing = usesPassword && password === '';
  const signInWithPassword = (): Promise<void> =>
    communityApi.signInWithPassword({ email: normalizeEmail(email), password }).then(session.startSession);
  const request = useServerAction(usesPassword ? signInWithPassword : sendCode, {
    rateLimitKind: 'signInLimit',
  });

  function submitForm(): void {
    setWasSubmitted(true);
    if (isEmailValid && !isPasswordMissing) request.run();
  }

  function switchMethod(): void {
    request.clearError();
    setWasSubmitted(false);
    setUsesPassword(!usesPassword);
  }

  return (
    <SignInStep
      title={t(usesPassword ? 'email.passwordTitle' : 'email.title')}
      message={t(usesPassword ? 'email.passwordBody' : 'email.body')}
      action={
        <>
          <ActionError message={request.errorMessage} />
          <Button
            label={t(usesPassword ? 'signIn' : 'email.sendCode')}
            isBusy={request.isBusy}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      <EmailField
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={submitForm}
        hint={usesPassword ? undefined : t('email.hint')}
        error={wasSubmitted && !isEmailValid ? t('community:errors.invalidEmail') : undefined}
      />
      {usesPassword && (
        <PasswordField
          label={t('password.label')}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitForm}
          autoComplete="current-password"
          error={wasSubmitted && isPasswordMissing ? t('password.required') : undefined}
        />
      )}
      <Button
        variant="text"
        size="small"
        label={t(usesPassword ? 'email.useCode' : 'email.usePassword')}
        onPress={switchMethod}
      />
    </SignInStep>
  );
}
