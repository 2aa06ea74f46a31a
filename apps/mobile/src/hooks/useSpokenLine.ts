import type { Locale } from '@leeward/core';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../providers/contexts';

/**
 * Speaks `line` whenever its identity changes, and stops when it becomes undefined. A line that is muted
 * or cannot be spoken goes to the screen reader instead.
 */
export function useSpokenLine(
  line: { text: string } | undefined,
  locale: Locale,
  isMuted: boolean,
): { hasSpeechFailed: boolean } {
  const { speech } = useServices();
  const [hasSpeechFailed, setHasSpeechFailed] = useState(false);

  useEffect(() => {
    if (!line) return;
    if (isMuted) {
      AccessibilityInfo.announceForAccessibility(line.text);
      return;
    }
    void speech.speak(line.text, locale).then((outcome) => {
      if (outcome === 'failed') AccessibilityInfo.announceForAccessibility(line.text);
      if (outcome !== 'cancelled') setHasSpeechFailed(outcome === 'failed');
    });
    return speech.stop;
  }, [speech, line, locale, isMuted]);

  return { hasSpeechFailed };
}
