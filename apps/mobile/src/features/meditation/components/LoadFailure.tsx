import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['meditation', 'common']);
  const isOnline = useIsOnline();
  useAnnouncement(t('loadFailedTitle'));

  return (
    <Notice
      tone="primary"
      icon={CloudOff}
      title={t('loadFailedTitle')}
      message={t(isOnline ? 'loadFailedBody' : 'loadOfflineBody')}
    >
      <Button label={t('common:retry')} onPress={onRetry} />
    </Notice>
  );
}
