import type { ListeningSession, Meditation } from '@leeward/core';
import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { IconButton } from '../../../components/IconButton';
import { MuteButton } from '../../../components/MuteButton';
import { Row } from '../../../components/Row';
import { TOUCH_TARGET } from '../../../theme';
import type { Guidance } from '../hooks/useGuidance';
import type { PlaybackControls } from '../hooks/useMeditationPlayback';

import { SeekBar } from './SeekBar';
import { TransportControls } from './TransportControls';

interface PlayerControlsProps {
  meditation: Meditation;
  session: ListeningSession;
  controls: PlaybackControls;
  guidance: Guidance;
}

export function PlayerControls({ meditation, session, controls, guidance }: PlayerControlsProps): ReactNode {
  const { t } = useTranslation('meditation');
  return (
    <Box gap="xs" paddingBottom="l">
      <Box paddingHorizontal="xl">
        <SeekBar positionS={session.positionS} durationS={meditation.durationS} onSeek={controls.seekTo} />
      </Box>
      <Row gap="none" justifyContent="space-between" paddingHorizontal="s">
        <IconButton
          icon={guidance.areCaptionsShown ? Captions : CaptionsOff}
          color="text"
          size={TOUCH_TARGET.large}
          label={t(guidance.areCaptionsShown ? 'hideCaptions' : 'showCaptions')}
          onPress={guidance.toggleCaptions}
        />
        <TransportControls session={session} controls={controls} />
        <Box width={TOUCH_TARGET.large}>
          {!meditation.narrated && <MuteButton isMuted={guidance.isMuted} onPress={guidance.toggleMute} />}
        </Box>
      </Row>
    </Box>
  );
}
