import { type ListeningSession, SKIP_INTERVAL_S } from '@leeward/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableBox } from '../../../components/PressableBox';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useThemeTokens } from '../../../theme';
import type { PlaybackControls } from '../hooks/useMeditationPlayback';

interface TransportControlsProps {
  session: ListeningSession;
  controls: PlaybackControls;
}

/** Skip back, play or pause, and skip forward, as items of the parent's row. */
export function TransportControls({
  session: { state, positionS },
  controls,
}: TransportControlsProps): ReactNode {
  const { t } = useTranslation(['meditation', 'common']);
  const { colors } = useThemeTokens();
  const playButtonSize = useIsCompact() ? 68 : 80;
  const skipStyle = {
    color: 'text',
    backgroundColor: 'gradientHighlight',
    size: playButtonSize - 20,
  } as const;
  const isPaused = state === 'paused';
  const isLoading = state === 'loading';

  return (
    <>
      <IconButton
        {...skipStyle}
        icon={RotateCcw}
        label={t('skipBack', { count: SKIP_INTERVAL_S })}
        onPress={() => controls.seekTo(positionS - SKIP_INTERVAL_S)}
      />
      <PressableBox
        aria-label={isPaused ? t('play') : t('common:pause')}
        aria-busy={isLoading}
        width={playButtonSize}
        height={playButtonSize}
        alignItems="center"
        justifyContent="center"
        borderRadius="full"
        backgroundColor="primary"
        onPress={isPaused ? controls.play : controls.pause}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon icon={isPaused ? Play : Pause} color="onPrimary" size={30} isFilled />
        )}
      </PressableBox>
      <IconButton
        {...skipStyle}
        icon={RotateCw}
        label={t('skipForward', { count: SKIP_INTERVAL_S })}
        onPress={() => controls.seekTo(positionS + SKIP_INTERVAL_S)}
      />
    </>
  );
}
