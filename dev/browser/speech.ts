import type { Locale } from '@leeward/core';
import type { SpeechOutcome, SpeechService } from '@leeward/mobile/src/services/types';

const VOICE_LIST_TIMEOUT_MS = 1000;
const START_TIMEOUT_MS = 3000;
const COMPLETION_TIMEOUT_MS_PER_CHARACTER = 200;
const SPEECH_RATE = 0.9;

/** Browsers load their voices asynchronously, and one without voices fires no event. */
function waitForVoices(): Promise<void> {
  if (speechSynthesis.getVoices().length > 0) return Promise.resolve();
  return new Promise((resolve) => {
    speechSynthesis.addEventListener('voiceschanged', () => resolve(), { once: true });
    setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
  });
}

function playUtterance(text: string, locale: Locale, signal: AbortSignal): Promise<SpeechOutcome> {
  return new Promise((resolve) => {
    const utterance = new SpeechSynthesisUtterance(text);
    const startTimer = setTimeout(resolve, START_TIMEOUT_MS, 'failed');
    utterance.lang = locale;
    utterance.rate = SPEECH_RATE;
    utterance.addEventListener('start', () => {
      clearTimeout(startTimer);
      setTimeout(resolve, START_TIMEOUT_MS + text.length * COMPLETION_TIMEOUT_MS_PER_CHARACTER, 'failed');
    });
    utterance.addEventListener('end', () => resolve('finished'));
    utterance.addEventListener('error', () => resolve('failed'));
    signal.addEventListener('abort', () => resolve('cancelled'));
    speechSynthesis.speak(utterance);
  });
}

export function createBrowserSpeech(): SpeechService {
  const voicesPromise = waitForVoices();
  let controller = new AbortController();

  const hasVoice = async (locale: Locale): Promise<boolean> => {
    await voicesPromise;
    return speechSynthesis.getVoices().some((voice) => voice.lang.startsWith(locale));
  };

  const stop = (): void => {
    controller.abort();
    controller = new AbortController();
    speechSynthesis.cancel();
  };

  return {
    hasVoice,
    stop,
    speak: async (text, locale) => {
      stop();
      const { signal } = controller;
      if (!(await hasVoice(locale))) return 'failed';
      return signal.aborted ? 'cancelled' : playUtterance(text, locale, signal);
    },
  };
}
