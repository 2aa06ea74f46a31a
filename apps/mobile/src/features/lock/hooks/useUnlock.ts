import { useTranslation } from 'react-i18next';

import { useAppLock } from '../../../providers/lockContext';
import { useShowToast } from '../../../providers/ToastProvider';

/** Returns a handler that opens the system prompt. It accepts a second tap, which replaces a stuck Android prompt. */
export function useUnlock(): () => void {
  const { t } = useTranslation('lock');
  const { authenticate } = useAppLock();
  const showToast = useShowToast();

  async function unlockApp(): Promise<void> {
    const outcome = await authenticate('unlock');
    if (outcome === 'failed') showToast({ kind: 'error', message: t('failed') });
    if (outcome === 'unavailable') showToast({ kind: 'error', message: t('passcodeRemoved') });
  }

  return () => void unlockApp();
}
