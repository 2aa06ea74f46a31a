import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../providers/contexts';

export const SETTINGS_TIMEOUT_MS = 1500;

/** False while the settings load, since they may turn the voice off. Their default applies after a timeout. */
function useIsVoiceOn(): boolean {
  const { status, value } = useStore(useStores().settings);
  const isLoading = status === 'loading';
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isLoading) return;
    const timeout = setTimeout(() => setHasTimedOut(true), SETTINGS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isLoading]);

  return value.voice && (!isLoading || hasTimedOut);
}

/** The state of an exercise's mute button. It follows the voice setting until the user toggles it. */
export function useMuteToggle(startsMuted = false): [isMuted: boolean, toggleMute: () => void] {
  const isVoiceOn = useIsVoiceOn();
  const [isMutedByUser, setIsMutedByUser] = useState<boolean>();
  const isMuted = isMutedByUser ?? (startsMuted || !isVoiceOn);
  return [isMuted, () => setIsMutedByUser(!isMuted)];
}
