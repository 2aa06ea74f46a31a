import type { Locale } from '@leeward/core';
import type { SpeechOutcome, SpeechService } from '@leeward/mobile/src/services/types';

export const UTTERANCE_DURATION_MS = 1000;

export interface InMemorySpeech extends SpeechService {
  spokenTexts: string[];
  utterances: { text: string; locale: Locale }[];
  isSpeaking: () => boolean;
  setVoiceAvailable: (isAvailable: boolean) => void;
  /** Makes every utterance fail although a voice is listed. */
  setFailing: (isFailing: boolean) => void;
}

export function createInMemorySpeech(): InMemorySpeech {
  const spokenTexts: string[] = [];
  const utterances: InMemorySpeech['utterances'] = [];
  let isVoiceAvailable = true;
  let shouldFail = false;
  let endUtterance: ((outcome: SpeechOutcome) => void) | null = null;

  const stop = (): void => endUtterance?.('cancelled');

  return {
    spokenTexts,
    utterances,
    isSpeaking: () => endUtterance !== null,
    setVoiceAvailable: (isAvailable) => {
      isVoiceAvailable = isAvailable;
    },
    setFailing: (isFailing) => {
      shouldFail = isFailing;
    },
    hasVoice: () => Promise.resolve(isVoiceAvailable),
    speak: (text, locale) => {
      stop();
      if (!isVoiceAvailable || shouldFail) return Promise.resolve('failed');
      spokenTexts.push(text);
      utterances.push({ text, locale });
      return new Promise((resolve) => {
        const timer = setTimeout(() => endUtterance?.('finished'), UTTERANCE_DURATION_MS);
        endUtterance = (outcome) => {
          clearTimeout(timer);
          endUtterance = null;
          resolve(outcome);
        };
      });
    },
    stop,
  };
}
