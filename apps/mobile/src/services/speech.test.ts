import type { Locale } from '@leeward/core';
import { Platform } from 'react-native';

import { createAudioSession } from './audioSession';
import { createSpeechService, START_TIMEOUT_MS } from './speech';
import { VOICE_LIST_TIMEOUT_MS } from './speechVoices';
import { audioModule, resetAudioModule } from './testing/expoAudioMock';
import {
  createVoice,
  maxSpeechInputLength,
  resetSpeechEngine,
  speechEngine,
  VoiceQuality,
} from './testing/expoSpeechMock';
import { flushPromises } from './testing/flushPromises';

jest.mock('expo-audio', () => jest.requireActual('./testing/expoAudioMock'));
jest.mock('expo-speech', () => jest.requireActual('./testing/expoSpeechMock'));

async function startSpeaking(text = 'Breathe out slowly.', locale: Locale = 'en') {
  const speech = createSpeechService(createAudioSession());
  const outcome = speech.speak(text, locale);
  await flushPromises();
  return { speech, outcome, utterance: speechEngine.queue[0] };
}

function installVoices(...voices: ReturnType<typeof createVoice>[]) {
  speechEngine.listVoices = () => Promise.resolve(voices);
}

function delayEngineStart(delayMs: number) {
  const { listVoices } = speechEngine;
  speechEngine.listVoices = () => new Promise((resolve) => setTimeout(() => resolve(listVoices()), delayMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioModule();
  resetSpeechEngine();
});

afterEach(() => jest.clearAllTimers());

describe('speaking', () => {
  test('resolves with finished when the engine is done', async () => {
    const { outcome, utterance } = await startSpeaking();
    utterance?.onStart?.();
    utterance?.onDone?.();
    await expect(outcome).resolves.toBe('finished');
  });

  test('speaks slowly in the application audio session', async () => {
    const { utterance } = await startSpeaking();
    expect(utterance).toMatchObject({ rate: 0.85, pitch: 1, useApplicationAudioSession: true });
  });

  test('overrides the silent switch', async () => {
    await startSpeaking();
    expect(audioModule.mode.playsInSilentMode).toBe(true);
  });

  test('passes a language tag that the platform parses', async () => {
    const { utterance } = await startSpeaking('Atme aus.', 'de');
    expect(utterance?.language).toBe(Platform.select({ ios: 'de-DE', android: 'de' }));
  });

  test('selects an enhanced voice by id on iOS only', async () => {
    installVoices(createVoice('novelty', 'en-US'), createVoice('enhanced', 'en-GB', VoiceQuality.Enhanced));
    const { utterance } = await startSpeaking();
    expect(utterance?.voice).toBe(Platform.select({ ios: 'enhanced' }));
  });

  test('allows a long text the time that it takes', async () => {
    const { outcome, utterance } = await startSpeaking('Breathe out slowly. '.repeat(20));
    utterance?.onStart?.();
    jest.advanceTimersByTime(45_000);
    utterance?.onDone?.();
    await expect(outcome).resolves.toBe('finished');
  });
});

describe('cancelling', () => {
  test('resolves with cancelled although the engine reports the stop as done', async () => {
    const { speech, outcome } = await startSpeaking();
    speech.stop();
    await expect(outcome).resolves.toBe('cancelled');
  });

  test('replaces the current utterance instead of queueing behind it', async () => {
    const { speech } = await startSpeaking('In');
    void speech.speak('Out', 'en');
    await flushPromises();
    expect(speechEngine.queue.map(({ text }) => text)).toEqual(['Out']);
  });

  test('never submits text that was cancelled while the engine was starting', async () => {
    delayEngineStart(3000);
    const { speech } = await startSpeaking();
    speech.stop();
    await jest.advanceTimersByTimeAsync(3000);
    expect(speechEngine.queue).toEqual([]);
  });
});

describe('failing', () => {
  test('fails without a voice for the language', async () => {
    installVoices(createVoice('english', 'en-US'));
    const { outcome } = await startSpeaking('Atme aus.', 'de');
    await expect(outcome).resolves.toBe('failed');
  });

  test('fails for text over the engine limit', async () => {
    const { outcome } = await startSpeaking('a'.repeat(maxSpeechInputLength + 1));
    await expect(outcome).resolves.toBe('failed');
  });

  test('fails on an engine error', async () => {
    const { outcome, utterance } = await startSpeaking();
    utterance?.onError?.(new Error(''));
    await expect(outcome).resolves.toBe('failed');
  });

  test('fails when the system stops the utterance', async () => {
    const { outcome, utterance } = await startSpeaking();
    utterance?.onStopped?.();
    await expect(outcome).resolves.toBe('failed');
  });

  test('fails when the utterance never starts', async () => {
    const { outcome } = await startSpeaking();
    jest.advanceTimersByTime(START_TIMEOUT_MS);
    await expect(outcome).resolves.toBe('failed');
  });

  test('fails when the utterance never ends', async () => {
    const { outcome, utterance } = await startSpeaking();
    utterance?.onStart?.();
    jest.advanceTimersByTime(10_000);
    await expect(outcome).resolves.toBe('failed');
  });

  test('fails at once after the engine has missed its start-up timeout', async () => {
    delayEngineStart(60_000);
    const { speech } = await startSpeaking();
    jest.advanceTimersByTime(VOICE_LIST_TIMEOUT_MS);
    await expect(speech.speak('Next step', 'en')).resolves.toBe('failed');
  });

  test('speaks again once a late engine has started', async () => {
    delayEngineStart(60_000);
    const { speech } = await startSpeaking();
    await jest.advanceTimersByTimeAsync(60_000);
    void speech.speak('Next step', 'en');
    await flushPromises();
    expect(speechEngine.queue.map(({ text }) => text)).toEqual(['Next step']);
  });
});

describe('hasVoice', () => {
  test('ignores a voice that needs the network', async () => {
    installVoices(createVoice('de-de-x-deb-network', 'de-DE'));
    await expect(createSpeechService(createAudioSession()).hasVoice('de')).resolves.toBe(false);
  });

  test('is false when the voice list rejects', async () => {
    speechEngine.listVoices = () => Promise.reject(new Error('Unable to get voices.'));
    await expect(createSpeechService(createAudioSession()).hasVoice('en')).resolves.toBe(false);
  });

  test('finds a voice that was installed after launch', async () => {
    installVoices();
    const speech = createSpeechService(createAudioSession());
    installVoices(createVoice('austrian', 'de-AT'));
    await expect(speech.hasVoice('de')).resolves.toBe(true);
  });
});
