import { SIGN_IN_CODE_LENGTH } from '@leeward/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Button } from '../../../../components/Button';
import { Text } from '../../../../components/Text';
import { useServices, useStores } from '../../../../providers/contexts';
import { TOUCH_TARGET } from '../../../../theme';
import { ActionError } from '../../components/ActionError';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { hasErrorCode } from '../../hooks/useDescribeError';
import { useServerAction } from '../../hooks/useServerAction';

import { CodeInput } from './CodeInput';
import { SignInStep } from './SignInStep';

const RESEND_DELAY_S = 30;

interface ResendButtonProps {
  sentAtMs: number;
  sendCode: () => Promise<void>;
}

function ResendButton({ sentAtMs, sendCode }: ResendButtonProps): ReactNode {
  const { t } = useTranslation('account');
  const elapsedS = Math.max(0, Math.floor((useCurrentTime(1000) - sentAtMs) / 1000));
  const remainingS = RESEND_DELAY_S - elapsedS;
  const resending = useServerAction(sendCode, {
    confirmation: t('code.resent'),
    rateLimitKind: 'signInLimit',
  });

  if (remainingS > 0) {
    return (
      <Box minHeight={TOUCH_TARGET.regular} justifyContent="center">
        <Text variant="caption" textAlign="center">
          {t('code.resendIn', { count: remainingS })}
        </Text>
      </Box>
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        label={t('code.resend')}
        isBusy={resending.isBusy}
        onPress={resending.run}
      />
      <ActionError message={resending.errorMessage} />
    </>
  );
}

interface CodeStepProps extends ResendButtonProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail, ...resendProps }: CodeStepProps): ReactNode {
  const { t } = useTranslation('account');
  const { communityApi } = useServices();
  const { session } = useStores().community;
  const [code, setCode] = useState('');

  async function verifyCode(enteredCode: string): Promise<void> {
    try {
      await session.startSession(await communityApi.verifyCode({ email, code: enteredCode }));
    } catch (error) {
      if (hasErrorCode(error, 'invalid_code')) setCode('');
      throw error;
    }
  }

  const verification = useServerAction(verifyCode, { rateLimitKind: 'signInLimit' });

  function changeCode(enteredCode: string): void {
    setCode(enteredCode);
    verification.clearError();
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) verification.run(enteredCode);
  }

  return (
    <SignInStep
      title={t('code.title')}
      message={t('code.body', { email })}
      action={
        <Button
          label={t('signIn')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={verification.isBusy}
          onPress={() => verification.run(code)}
        />
      }
    >
      <CodeInput code={code} onChange={changeCode} />
      <ActionError message={verification.errorMessage} />
      <ResendButton {...resendProps} />
      <Button variant="text" size="small" label={t('code.changeEmail')} onPress={onChangeEmail} />
    </SignInStep>
  );
}
