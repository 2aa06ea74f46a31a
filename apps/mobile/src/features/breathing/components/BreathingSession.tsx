import {
  type BreathingSettings,
  getBreathingDurationS,
  getBreathingPosition,
  hasSameTiming,
} from '@leeward/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { FadeIn } from '../../../components/FadeIn';
import { MuteButton } from '../../../components/MuteButton';
import { SessionScreen } from '../../../components/SessionScreen';
import { Text } from '../../../components/Text';
import { useSessionTimer } from '../../../hooks/useSessionTimer';
import { useSettings } from '../../../hooks/useSettings';
import { MAX_FONT_SCALE } from '../../../theme';
import { useNamedPatterns } from '../hooks/useNamedPatterns';
import { usePhaseCues } from '../hooks/usePhaseCues';
import { useRoundClock } from '../hooks/useRoundClock';

import { BreathingCircle } from './BreathingCircle';
import { BreathingSummary } from './BreathingSummary';

interface BreathingSessionProps {
  settings: BreathingSettings;
  isAcute: boolean;
  onRestart: () => void;
}

export function BreathingSession({ settings, isAcute, onRestart }: BreathingSessionProps): ReactNode {
  const { t } = useTranslation(['breathing', 'common']);
  const { voice } = useSettings();
  const [isMuted, setIsMuted] = useState(!(voice && settings.voice));
  const [{ status, elapsedS }, timer] = useSessionTimer(getBreathingDurationS(settings));
  const patternName = useNamedPatterns().find((pattern) => hasSameTiming(pattern.settings, settings))?.name;
  const position = status === 'done' ? null : getBreathingPosition(settings, elapsedS);
  const runningPhase = status === 'running' ? position?.phase : undefined;
  const roundClock = useRoundClock(settings, runningPhase, timer.getElapsedMs);
  const isPaused = status === 'paused';
  usePhaseCues(runningPhase, isMuted);

  if (!position)
    return (
      <BreathingSummary settings={settings} elapsedS={elapsedS} isAcute={isAcute} onRestart={onRestart} />
    );

  return (
    <SessionScreen
      onClose={timer.stop}
      headerAction={<MuteButton isMuted={isMuted} onPress={() => setIsMuted(!isMuted)} />}
      headerCenter={
        <Text
          variant="label"
          textAlign="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        >
          {patternName ?? t('common:sections.breathing')}
        </Text>
      }
    >
      <Box flex={1} justifyContent="space-evenly" gap="s" paddingHorizontal="l">
        <FadeIn key={position.phase} durationMs={400}>
          <Text role="heading" variant="display" textAlign="center">
            {isPaused ? t('common:paused') : t(`phases.${position.phase}`)}
          </Text>
          <Text
            variant="article"
            color="onGradientMuted"
            textAlign="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          >
            {t(`hints.${isPaused ? 'paused' : position.phase}`)}
          </Text>
        </FadeIn>
        <BreathingCircle settings={settings} roundClock={roundClock} remainingS={position.remainingS} />
        <Text variant="label" color="onGradientMuted" textAlign="center">
          {t('roundProgress', { round: position.round, total: settings.rounds })}
        </Text>
      </Box>
      <ActionBar flexDirection="row" flexWrap="wrap" gap="m">
        <Button
          variant="translucent"
          size="large"
          flexGrow={1}
          icon={Square}
          isIconFilled
          label={t('common:stop')}
          onPress={timer.stop}
        />
        <Button
          variant="inverse"
          size="large"
          flexGrow={1}
          icon={isPaused ? Play : Pause}
          isIconFilled
          label={t(isPaused ? 'common:resume' : 'common:pause')}
          onPress={isPaused ? timer.start : timer.pause}
        />
      </ActionBar>
    </SessionScreen>
  );
}
