import type { Meditation } from '@leeward/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDownloadState } from '../hooks/useDownloadState';

interface LoadFailureProps {
  meditation: Meditation;
  onRetry: () => void;
}

export function LoadFailure({ meditation, onRetry }: LoadFailureProps): ReactNode {
  const { t } = useTranslation(['meditation', 'common']);
  const isDownloaded = useDownloadState(meditation).status === 'finished';
  const streamMessage = t(useIsOnline() ? 'loadFailedBody' : 'loadOfflineBody');
  useAnnouncement(t('loadFailedTitle'));

  return (
    <Notice
      tone="primary"
      icon={CloudOff}
      title={t('loadFailedTitle')}
      message={isDownloaded ? t('loadDownloadedBody') : streamMessage}
    >
      <Button label={t('common:retry')} onPress={onRetry} />
    </Notice>
  );
}
