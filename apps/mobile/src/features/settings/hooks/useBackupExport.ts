import { type Backup, createBackup, type FileLocation, getBackupFileName, toIsoDate } from '@leeward/core';
import { useState } from 'react';

import { useSaveAction } from '../../../hooks/useSaveAction';
import { useWaitUntilVisible } from '../../../hooks/useWaitUntilVisible';
import { waitForPaint } from '../../../hooks/waitForPaint';
import { useServices, useStores } from '../../../providers/contexts';

export type ExportState =
  | { stage: 'idle' | 'collecting' | 'writing' | 'sharing' | 'failed' }
  | { stage: 'incomplete'; backup: Backup };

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
  const waitUntilVisible = useWaitUntilVisible();
  const [state, setState] = useState<ExportState>({ stage: 'idle' });

  async function shareBackup(backup: Backup): Promise<void> {
    const name = getBackupFileName(toIsoDate(new Date(backup.createdAt)));
    const location: FileLocation = { directory: 'exports', name };
    setState({ stage: 'writing' });
    await waitForPaint();
    try {
      await files.writeText(location, JSON.stringify(backup));
      setState({ stage: 'sharing' });
      await waitUntilVisible();
      await sharing.shareFile({ uri: files.getUri(location), mimeType: 'application/json' });
      setState({ stage: 'idle' });
    } catch {
      setState({ stage: 'failed' });
    }
  }

  const [continueExport] = useSaveAction(shareBackup);
  const [startExport] = useSaveAction(async () => {
    setState({ stage: 'collecting' });
    const backup = await createBackup(stores, new Date());
    if (backup.isComplete) await shareBackup(backup);
    else setState({ stage: 'incomplete', backup });
  });

  return { state, startExport, continueExport, resetExport: () => setState({ stage: 'idle' }) };
}
