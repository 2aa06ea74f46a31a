import type { HapticCue, HapticsService } from '@leeward/mobile/src/services/types';

export interface InMemoryHaptics extends HapticsService {
  playedCues: HapticCue[];
}

export function createInMemoryHaptics(): InMemoryHaptics {
  const playedCues: HapticCue[] = [];

  return {
    playedCues,
    playCue: (cue) => {
      playedCues.push(cue);
    },
  };
}
