import {
  type BreathingSettings,
  getBreathingDurationS,
  getBreathingPosition,
  hasSameTiming,
} from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { FadeIn } from '../../../components/FadeIn';
import { MuteButton } from '../../../components/MuteButton';
import { SessionScreen } from '../../../components/SessionScreen';
import { Text } from '../../../components/Text';
import { useSessionTimer } from '../../../hooks/useSessionTimer';
import { MAX_FONT_SCALE } from '../../../theme';
import { useNamedPatterns } from '../hooks/useNamedPatterns';
import { usePhaseCues } from '../hooks/usePhaseCues';
import { useRoundClock } from '../hooks/useRoundClock';

import { BreathingCircle } from './BreathingCircle';
import { BreathingControls } from './BreathingControls';
import { BreathingSummary } from './BreathingSummary';

interface BreathingSessionProps {
  settings: BreathingSettings;
  isAcute: boolean;
  isMuted: boolean;
  onToggleMute: () => void;
  onRestart: () => void;
}

export function BreathingSession({
  settings,
  isAcute,
  isMuted,
  onToggleMute,
  onRestart,
}: BreathingSessionProps): ReactNode {
  const { t } = useTranslation(['breathing', 'common']);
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
      headerAction={<MuteButton isMuted={isMuted} onPress={onToggleMute} />}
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
      <BreathingControls isPaused={isPaused} timer={timer} />
    </SessionScreen>
  );
}
