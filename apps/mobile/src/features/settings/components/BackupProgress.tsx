import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusView } from '../../../components/StatusView';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useThemeTokens } from '../../../theme';

export interface BackupProgressProps {
  task: 'creating' | 'checking' | 'restoring';
  /** Absent when the task has no measurable steps. */
  fraction?: number;
}

export function BackupProgress({ task, fraction }: BackupProgressProps): ReactNode {
  const { t } = useTranslation('backup');
  const { colors } = useThemeTokens();
  useAnnouncement(t(task));

  return (
    <ScrollBody>
      <StatusView title={t(task)} message={t('keepOpen')}>
        {fraction === undefined ? (
          <ActivityIndicator aria-label={t(task)} color={colors.primaryText} />
        ) : (
          <ProgressBar label={t(task)} fraction={fraction} />
        )}
      </StatusView>
    </ScrollBody>
  );
}
