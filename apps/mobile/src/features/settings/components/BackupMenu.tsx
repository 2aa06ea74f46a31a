import { listPersistentStores } from '@leeward/core';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusView } from '../../../components/StatusView';
import { StorageNotice } from '../../../components/StorageNotice';
import { useStores } from '../../../providers/contexts';

interface BackupMenuProps extends PropsWithChildren {
  onCreate: () => void;
  onChooseFile: () => void;
}

/** Explains backups and offers both actions. Its children are notices about the last attempt. */
export function BackupMenu({ onCreate, onChooseFile, children }: BackupMenuProps): ReactNode {
  const { t } = useTranslation('backup');
  const stores = useStores();

  return (
    <>
      <ScrollBody>
        {children}
        <StorageNotice stores={listPersistentStores(stores)} />
        <StatusView
          icon={ArchiveRestore}
          artworkSize={144}
          title={t('introTitle')}
          message={t('introBody')}
        />
        <Notice icon={KeyRound} message={t('privacyHint')} />
      </ScrollBody>
      <ActionBar>
        <Button icon={Share} label={t('create')} onPress={onCreate} />
        <Button variant="secondary" icon={FolderOpen} label={t('choose')} onPress={onChooseFile} />
      </ActionBar>
    </>
  );
}
