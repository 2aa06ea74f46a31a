import type { BreathingPhase } from '@leeward/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useLocale } from '../../../hooks/useSettings';
import { useServices } from '../../../providers/contexts';
import type { HapticCue } from '../../../services/types';

const HAPTIC_CUES: Record<BreathingPhase, HapticCue> = {
  inhale: 'inhale',
  holdIn: 'hold',
  exhale: 'exhale',
  holdOut: 'hold',
};

/** Marks the start of each phase by touch, voice and screen reader. `phase` is undefined while nothing runs. */
export function usePhaseCues(phase: BreathingPhase | undefined, isMuted: boolean): void {
  const { t } = useTranslation('breathing');
  const { haptics, speech } = useServices();
  const locale = useLocale();
  const label = phase && t(`phases.${phase}`);

  useEffect(() => {
    if (!phase || !label) return;
    haptics.playCue(HAPTIC_CUES[phase]);
    AccessibilityInfo.announceForAccessibility(label);
  }, [haptics, phase, label]);

  useEffect(() => {
    if (!label || isMuted) return;
    void speech.speak(label, locale);
    return speech.stop;
  }, [speech, label, locale, isMuted]);
}
