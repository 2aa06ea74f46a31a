import { normalizeEmail } from '@leeward/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components/Notice';
import { useLocale } from '../../../../hooks/useSettings';
import { useServices, useStores } from '../../../../providers/contexts';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInFlow(): ReactNode {
  const { t } = useTranslation('account');
  const { communityApi } = useServices();
  const { session } = useStores().community;
  const locale = useLocale();
  const [hasExpired] = useState(session.getState().hasExpired);
  const [email, setEmail] = useState('');
  const [codeRequest, setCodeRequest] = useState<{ email: string; sentAtMs: number } | null>(null);

  useEffect(() => session.acknowledgeExpiry(), [session]);

  async function sendCode(recipient: string): Promise<void> {
    await communityApi.sendCode({ email: recipient, locale });
    setCodeRequest({ email: recipient, sentAtMs: Date.now() });
  }

  if (codeRequest) {
    return (
      <CodeStep
        // A new code discards the digits and the error of the previous one.
        key={codeRequest.sentAtMs}
        {...codeRequest}
        sendCode={() => sendCode(codeRequest.email)}
        onChangeEmail={() => setCodeRequest(null)}
      />
    );
  }
  return (
    <EmailStep email={email} onChangeEmail={setEmail} sendCode={() => sendCode(normalizeEmail(email))}>
      {hasExpired && <Notice message={t('expired')} />}
    </EmailStep>
  );
}
