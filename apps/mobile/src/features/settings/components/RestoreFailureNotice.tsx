import { MAX_BACKUP_MEGABYTES } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreState } from '../hooks/useBackupRestore';

import { WarningNotice } from './WarningNotice';

export function RestoreFailureNotice({ state }: { state: RestoreState }): ReactNode {
  const { t } = useTranslation('backup');

  switch (state.stage) {
    case 'rejected': {
      const { cause, fieldPath } = state.rejection;
      const message = t(`rejections.${cause}`, { fieldPath, limit: MAX_BACKUP_MEGABYTES });
      return <WarningNotice title={t('rejectedTitle')} message={message} />;
    }
    case 'refused':
      return <WarningNotice title={t('rejectedTitle')} message={t('localDataIncomplete')} />;
    case 'interrupted':
      return <WarningNotice title={t('interruptedTitle')} message={t('interruptedBody')} />;
    default:
      return null;
  }
}
