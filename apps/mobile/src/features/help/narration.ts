import type { Locale } from '@leeward/core';

import type { MediaSource, Services } from '../../services/types';

interface Narration {
  text: string;
  locale: Locale;
  recording: MediaSource | null;
  /** Called once, unless the narration is cancelled first. */
  onEnd: (wasSpoken: boolean) => void;
  /** Called when the system pauses the recording, as it does for a phone call. */
  onInterruption: () => void;
}

/** Plays the recording, or speaks the text when there is none or it fails. Returns a function that cancels. */
export function startNarration(
  { audio, speech }: Pick<Services, 'audio' | 'speech'>,
  { text, locale, recording, onEnd, onInterruption }: Narration,
): () => void {
  let cancel: () => void;

  function speakText(): void {
    let isCancelled = false;
    cancel = () => {
      isCancelled = true;
      speech.stop();
    };
    void speech.speak(text, locale).then((outcome) => {
      if (!isCancelled) onEnd(outcome === 'finished');
    });
  }

  function playRecording(source: MediaSource): void {
    let hasStarted = false;
    const player = audio.createPlayer({
      onStatus: ({ state }) => {
        if (state === 'playing') hasStarted = true;
        if (state === 'paused' && hasStarted) onInterruption();
        if (state !== 'finished' && state !== 'failed') return;
        player.release();
        if (state === 'finished') onEnd(true);
        else speakText();
      },
    });
    cancel = player.release;
    player.load(source);
    player.play();
  }

  if (recording === null) speakText();
  else playRecording(recording);
  return () => cancel();
}
