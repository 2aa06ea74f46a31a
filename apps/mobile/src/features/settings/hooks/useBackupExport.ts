import { type Backup, createBackup, type FileLocation, getBackupFileName, toIsoDate } from '@leeward/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices, useStores } from '../../../providers/contexts';
import { useAppLock } from '../../../providers/lockContext';
import { waitForPaint } from '../waitForPaint';

export type ExportState =
  | { stage: 'idle' | 'collecting' | 'writing' | 'failed' }
  | { stage: 'incomplete'; backup: Backup }
  | { stage: 'sharing'; uri: string };

interface BackupExport {
  state: ExportState;
  startExport: () => void;
  /** Continues with a backup that the user has accepted as incomplete. */
  continueExport: (backup: Backup) => void;
  resetExport: () => void;
}

export function useBackupExport(): BackupExport {
  const stores = useStores();
  const { files, sharing } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useAppLock().status === 'unlocked' && isFocused;
  const [state, setState] = useState<ExportState>({ stage: 'idle' });

  // The share sheet waits for this screen: it must open over neither the lock screen nor the help flow.
  useEffect(() => {
    if (state.stage !== 'sharing' || !isVisible) return;
    sharing.shareFile({ uri: state.uri, mimeType: 'application/json' }).then(
      () => setState({ stage: 'idle' }),
      () => setState({ stage: 'failed' }),
    );
  }, [state, isVisible, sharing]);

  async function writeFile(backup: Backup): Promise<void> {
    const name = getBackupFileName(toIsoDate(new Date(backup.createdAt)));
    const location: FileLocation = { directory: 'exports', name };
    setState({ stage: 'writing' });
    await waitForPaint();
    try {
      await files.writeText(location, JSON.stringify(backup));
      setState({ stage: 'sharing', uri: files.getUri(location) });
    } catch {
      setState({ stage: 'failed' });
    }
  }

  const [continueExport] = useSaveAction(writeFile);
  const [startExport] = useSaveAction(async () => {
    setState({ stage: 'collecting' });
    const backup = await createBackup(stores, new Date());
    if (backup.isComplete) await writeFile(backup);
    else setState({ stage: 'incomplete', backup });
  });

  return { state, startExport, continueExport, resetExport: () => setState({ stage: 'idle' }) };
}
