import type { Locale } from '@leeward/core';
import { getAvailableVoicesAsync, type SpeechOptions, type Voice, VoiceQuality } from 'expo-speech';
import { Platform } from 'react-native';

import { ignoreRejection } from './ignoreRejection';
import { LANGUAGE_TAGS } from './languageTags';

/** The first request starts Android's speech engine, which takes about 5 s on old phones. */
export const VOICE_LIST_TIMEOUT_MS = 6_000;

export type VoiceOptions = Pick<SpeechOptions, 'language' | 'voice'>;

interface VoiceCatalog {
  /** Resolves within VOICE_LIST_TIMEOUT_MS. A list that arrives later is still stored. */
  loadVoices: () => Promise<void>;
  /** Returns null when the stored list has no offline voice for `locale`. */
  selectVoice: (locale: Locale) => VoiceOptions | null;
}

function isOfflineVoiceFor(voice: Voice, locale: Locale): boolean {
  return voice.language.split('-')[0] === locale && !voice.identifier.endsWith('-network');
}

export function createVoiceCatalog(): VoiceCatalog {
  let voices: Voice[] = [];

  async function requestVoices(): Promise<void> {
    voices = await getAvailableVoicesAsync();
  }

  return {
    loadVoices: () =>
      new Promise((resolve) => {
        const timer = setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
        ignoreRejection(
          requestVoices().finally(() => {
            clearTimeout(timer);
            resolve();
          }),
        );
      }),

    selectVoice(locale) {
      const candidates = voices.filter((voice) => isOfflineVoiceFor(voice, locale));
      if (candidates.length === 0) return null;
      // Android misparses a tag with a region, and lists voices that are not installed, so the engine chooses.
      if (Platform.OS === 'android') return { language: locale };
      // The default-quality voices on iOS include novelty voices, so only an enhanced one is selected by id.
      const enhancedVoice = candidates.find((voice) => voice.quality === VoiceQuality.Enhanced);
      return { language: LANGUAGE_TAGS[locale], voice: enhancedVoice?.identifier };
    },
  };
}
