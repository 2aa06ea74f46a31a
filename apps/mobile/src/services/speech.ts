import type { Locale } from '@leeward/core';
import * as Speech from 'expo-speech';

import type { AudioSession } from './audioSession';
import { ignoreRejection } from './ignoreRejection';
import { createVoiceCatalog, VOICE_LIST_TIMEOUT_MS, type VoiceOptions } from './speechVoices';
import type { SpeechOutcome, SpeechService } from './types';
import { createWatchdog } from './watchdog';

export const START_TIMEOUT_MS = 4_000;
const COMPLETION_BASE_TIMEOUT_MS = 4_000;
/** About twice the time that a character takes at the configured rate. */
const COMPLETION_TIMEOUT_PER_CHARACTER_MS = 160;

/** The native modules keep each of these values between utterances, so all are passed every time. */
const DELIVERY_OPTIONS = { rate: 0.85, pitch: 1, useApplicationAudioSession: true };

/**
 * Speaks `text` once `voice` resolves, and returns a function that cancels it. `onOutcome` is called exactly
 * once: an engine can refuse an utterance without an event, and iOS can report a stopped one as done.
 */
function startUtterance(
  text: string,
  voice: Promise<VoiceOptions | null>,
  onOutcome: (outcome: SpeechOutcome) => void,
): () => void {
  let stage: 'preparing' | 'submitted' | 'settled' = 'preparing';
  const watchdog = createWatchdog(reportFailure);

  function reportOutcome(outcome: SpeechOutcome): void {
    if (stage === 'settled') return;
    const shouldStopEngine = stage === 'submitted' && outcome !== 'finished';
    stage = 'settled';
    watchdog.cancel();
    if (shouldStopEngine) ignoreRejection(Speech.stop());
    onOutcome(outcome);
  }

  function reportFailure(): void {
    reportOutcome('failed');
  }

  function submitText(voiceOptions: VoiceOptions | null): void {
    if (stage === 'settled') return;
    if (voiceOptions === null || text.length >= Speech.maxSpeechInputLength) {
      reportFailure();
      return;
    }
    stage = 'submitted';
    watchdog.restart(START_TIMEOUT_MS);
    Speech.speak(text, {
      ...DELIVERY_OPTIONS,
      ...voiceOptions,
      onStart() {
        if (stage === 'settled') return;
        watchdog.restart(COMPLETION_BASE_TIMEOUT_MS + text.length * COMPLETION_TIMEOUT_PER_CHARACTER_MS);
      },
      onDone: () => reportOutcome('finished'),
      // A cancelled utterance has already settled, so this stop came from the system.
      onStopped: reportFailure,
      onError: reportFailure,
    });
  }

  watchdog.restart(VOICE_LIST_TIMEOUT_MS);
  voice.then(submitText).catch(reportFailure);
  return () => reportOutcome('cancelled');
}

export function createSpeechService(audioSession: AudioSession): SpeechService {
  const catalog = createVoiceCatalog();
  const initialVoiceLoad = catalog.loadVoices();
  let cancelUtterance: (() => void) | undefined;

  async function prepareVoice(locale: Locale): Promise<VoiceOptions | null> {
    // Android cannot cancel text that was submitted while its engine was starting.
    await initialVoiceLoad;
    // expo-speech sets no audio mode itself, so the iOS silent switch would mute it.
    await audioSession.configureAudioMode();
    return catalog.selectVoice(locale);
  }

  return {
    async hasVoice(locale) {
      // Reloaded because the user may have installed a voice since launch.
      await catalog.loadVoices();
      return catalog.selectVoice(locale) !== null;
    },
    speak: (text, locale) =>
      new Promise((resolve) => {
        cancelUtterance?.();
        cancelUtterance = startUtterance(text, prepareVoice(locale), resolve);
      }),
    stop: () => cancelUtterance?.(),
  };
}
