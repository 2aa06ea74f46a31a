import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { BackupMenu } from '../components/BackupMenu';
import { BackupProgress, type BackupProgressProps } from '../components/BackupProgress';
import { IncompleteBackupSheet } from '../components/IncompleteBackupSheet';
import { RestoreFailureNotice } from '../components/RestoreFailureNotice';
import { RestorePreviewSheet } from '../components/RestorePreviewSheet';
import { RestoreSuccess } from '../components/RestoreSuccess';
import { WarningNotice } from '../components/WarningNotice';
import { type ExportState, useBackupExport } from '../hooks/useBackupExport';
import { type RestoreState, useBackupRestore } from '../hooks/useBackupRestore';

const EXPORT_STEPS: ExportState['stage'][] = ['collecting', 'writing', 'sharing'];

function getProgress(exportState: ExportState, restoreState: RestoreState): BackupProgressProps | null {
  if (restoreState.stage === 'checking') return { task: 'checking' };
  if (restoreState.stage === 'restoring') return { task: 'restoring', fraction: restoreState.fraction };
  const stepIndex = EXPORT_STEPS.indexOf(exportState.stage);
  return stepIndex === -1 ? null : { task: 'creating', fraction: (stepIndex + 1) / EXPORT_STEPS.length };
}

function BackupFlow(): ReactNode {
  const { t } = useTranslation('backup');
  const { state: exportState, startExport, continueExport, resetExport } = useBackupExport();
  const { state: restoreState, chooseFile, confirmRestore, resetRestore } = useBackupRestore();

  const progress = getProgress(exportState, restoreState);
  if (progress) return <BackupProgress {...progress} />;
  if (restoreState.stage === 'restored') return <RestoreSuccess />;

  function handleCreate(): void {
    resetRestore();
    startExport();
  }

  function handleChooseFile(): void {
    resetExport();
    chooseFile();
  }

  return (
    <>
      <BackupMenu onCreate={handleCreate} onChooseFile={handleChooseFile}>
        {exportState.stage === 'failed' && <WarningNotice message={t('createFailed')} />}
        <RestoreFailureNotice state={restoreState} />
      </BackupMenu>
      {exportState.stage === 'incomplete' && (
        <IncompleteBackupSheet
          onRetry={startExport}
          onContinue={() => continueExport(exportState.backup)}
          onClose={resetExport}
        />
      )}
      {restoreState.stage === 'preview' && (
        <RestorePreviewSheet backup={restoreState.backup} onConfirm={confirmRestore} onClose={resetRestore} />
      )}
    </>
  );
}

export function BackupScreen(): ReactNode {
  const { t } = useTranslation('backup');
  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <BackupFlow />
    </Screen>
  );
}
