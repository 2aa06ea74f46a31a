import type { Meditation } from '@leeward/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableBox } from '../../../components/PressableBox';
import { ProgressRing } from '../../../components/ProgressRing';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';
import { useDownloadState } from '../hooks/useDownloadState';

/** Starts, cancels or removes the download of `meditation`, depending on its state. */
export function DownloadButton({ meditation }: { meditation: Meditation }): ReactNode {
  const { t } = useTranslation('meditation', { keyPrefix: 'download' });
  const { meditationDownloads } = useStores();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const download = useDownloadState(meditation);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [removeDownload, isRemoving] = useSaveAction(async () => {
    await meditationDownloads.removeDownload(meditation.id);
    setIsConfirmingRemoval(false);
  });
  const { title } = meditation;

  function startDownload(): void {
    meditationDownloads
      .startDownload(meditation)
      .catch(() => showToast({ kind: 'error', message: t('failed') }));
  }

  if (download.status === 'running') {
    return (
      <PressableBox
        aria-label={t('cancel', { title })}
        aria-busy
        justifyContent="center"
        onPress={removeDownload}
      >
        <ProgressRing fraction={download.fraction ?? 0} size={28} color="primaryText">
          <Icon icon={Square} color="primaryText" size={11} isFilled />
        </ProgressRing>
      </PressableBox>
    );
  }
  if (download.status !== 'finished') {
    return (
      <IconButton
        icon={Download}
        color="text"
        label={t('start', { title })}
        isDisabled={!isOnline}
        onPress={startDownload}
      />
    );
  }
  return (
    <>
      <IconButton
        icon={CircleCheck}
        color="positive"
        label={t('remove', { title })}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('removeTitle')}
          message={t('removeBody', { title })}
          confirmLabel={t('confirmRemove')}
          isBusy={isRemoving}
          onConfirm={removeDownload}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
