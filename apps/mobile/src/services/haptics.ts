import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import { ignoreRejection } from './ignoreRejection';
import type { HapticCue, HapticsService } from './types';

/** performAndroidHapticsAsync is not used: its effects reject on older Android versions. */
const CUE_EFFECTS: Record<HapticCue, () => Promise<void>> = {
  inhale: () => impactAsync(ImpactFeedbackStyle.Heavy),
  hold: () => selectionAsync(),
  exhale: () => impactAsync(ImpactFeedbackStyle.Light),
  finish: () => notificationAsync(NotificationFeedbackType.Success),
  selection: () => selectionAsync(),
};

export function createHapticsService(): HapticsService {
  return { playCue: (cue) => ignoreRejection(CUE_EFFECTS[cue]()) };
}
