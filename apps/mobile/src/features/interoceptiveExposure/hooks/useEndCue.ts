import { useEffect, useMemo } from 'react';

import { useLocale, useSettings } from '../../../hooks/useSettings';
import { useSpokenLine } from '../../../hooks/useSpokenLine';
import { useServices } from '../../../providers/contexts';

/** Signals the end of an exercise to a user who is moving and cannot watch the countdown. */
export function useEndCue(text: string, shouldSpeak: boolean): void {
  const { haptics } = useServices();
  const { voice } = useSettings();
  const line = useMemo(() => ({ text }), [text]);

  useSpokenLine(line, useLocale(), !(voice && shouldSpeak));
  useEffect(() => haptics.playCue('finish'), [haptics]);
}
