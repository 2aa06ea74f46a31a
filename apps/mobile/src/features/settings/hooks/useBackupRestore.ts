import {
  type Backup,
  type BackupRejection,
  IncompleteDataError,
  readBackupFile,
  restoreBackup,
} from '@leeward/core';
import { useState } from 'react';

import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useLocale } from '../../../hooks/useSettings';
import { waitForPaint } from '../../../hooks/waitForPaint';
import { useServices, useStores } from '../../../providers/contexts';
import type { PickedDocument } from '../../../services/types';

export type RestoreState =
  | { stage: 'idle' | 'checking' | 'restored' | 'refused' | 'interrupted' }
  | { stage: 'rejected'; rejection: BackupRejection }
  | { stage: 'preview'; backup: Backup }
  | { stage: 'restoring'; fraction: number };

interface BackupRestore {
  state: RestoreState;
  chooseFile: () => void;
  confirmRestore: (backup: Backup) => void;
  resetRestore: () => void;
}

export function useBackupRestore(): BackupRestore {
  const stores = useStores();
  const { documents } = useServices();
  const locale = useLocale();
  const [state, setState] = useState<RestoreState>({ stage: 'idle' });
  useKeepAwake(state.stage === 'restoring');

  async function checkFile(file: PickedDocument | null): Promise<void> {
    if (!file) return;
    setState({ stage: 'checking' });
    await waitForPaint();
    const result = await readBackupFile(file);
    setState('backup' in result ? { stage: 'preview', ...result } : { stage: 'rejected', ...result });
  }

  const [chooseFile] = useSaveAction(() =>
    documents
      .pickDocument()
      .then(checkFile, () => setState({ stage: 'rejected', rejection: { cause: 'unreadable' } })),
  );

  const [confirmRestore] = useSaveAction(async ({ data }: Backup) => {
    const onProgress = (fraction: number): void => setState({ stage: 'restoring', fraction });
    onProgress(0);
    await waitForPaint();
    try {
      await restoreBackup(stores, data, { locale, onProgress });
      setState({ stage: 'restored' });
    } catch (error) {
      setState({ stage: error instanceof IncompleteDataError ? 'refused' : 'interrupted' });
    }
  });

  return { state, chooseFile, confirmRestore, resetRestore: () => setState({ stage: 'idle' }) };
}
