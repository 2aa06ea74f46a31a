import { findCurrentCue, type ListeningSession, type Locale, type Meditation } from '@leeward/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMuteToggle } from '../../../hooks/useMuteToggle';
import { useSpokenLine } from '../../../hooks/useSpokenLine';

export interface Guidance {
  caption: string;
  /** Names the narrator, or says why no voice is heard. */
  narratorLabel: string;
  areCaptionsShown: boolean;
  isMuted: boolean;
  toggleCaptions: () => void;
  toggleMute: () => void;
}

/** Follows the cues of `meditation` as captions, and in the phone's voice unless the recording is narrated. */
export function useGuidance(meditation: Meditation, session: ListeningSession, locale: Locale): Guidance {
  const { t } = useTranslation('meditation');
  const [isMuted, toggleMute] = useMuteToggle();
  const [areCaptionsShown, setAreCaptionsShown] = useState(true);
  const cue = findCurrentCue(meditation.cues, session.positionS);
  const spokenCue = session.isPlaying && !meditation.narrated ? cue : undefined;
  const { hasSpeechFailed } = useSpokenLine(spokenCue, locale, isMuted);
  const unmutedLabel = hasSpeechFailed ? t('voiceUnavailable') : meditation.narrator;

  return {
    caption: areCaptionsShown ? (cue?.text ?? meditation.summary) : '',
    narratorLabel: isMuted && !meditation.narrated ? t('voiceOff') : unmutedLabel,
    areCaptionsShown,
    isMuted,
    toggleCaptions: () => setAreCaptionsShown(!areCaptionsShown),
    toggleMute,
  };
}
