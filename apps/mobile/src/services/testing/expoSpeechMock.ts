import type { SpeechOptions } from 'expo-speech';

export const VoiceQuality = { Default: 'Default', Enhanced: 'Enhanced' };
export const maxSpeechInputLength = 4000;

export function createVoice(identifier: string, language: string, quality = VoiceQuality.Default) {
  return { identifier, name: identifier, language, quality };
}

function createInitialState() {
  return {
    listVoices: () => Promise.resolve([createVoice('english', 'en-US'), createVoice('german', 'de-DE')]),
    /** Utterances always queue. None reports an event unless the test calls its callback. */
    queue: [] as (SpeechOptions & { text: string })[],
  };
}

export const speechEngine = createInitialState();

export function resetSpeechEngine() {
  Object.assign(speechEngine, createInitialState());
}

export function getAvailableVoicesAsync() {
  return speechEngine.listVoices();
}

export function speak(text: string, options: SpeechOptions) {
  speechEngine.queue.push({ text, ...options });
}

/** Reports stopped utterances as done, as iOS can. */
export async function stop() {
  const stoppedUtterances = speechEngine.queue.splice(0);
  await Promise.resolve();
  for (const utterance of stoppedUtterances) utterance.onDone?.();
}
