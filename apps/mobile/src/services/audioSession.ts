import { setAudioModeAsync } from 'expo-audio';

/** The audio mode is global, so speech and all players share one owner of it. */
export interface AudioSession {
  /** Await before making sound. Always resolves. */
  configureAudioMode: () => Promise<void>;
  /** Includes background playback in the audio mode until the returned function is called. */
  retainBackgroundPlayback: () => () => void;
}

export function createAudioSession(): AudioSession {
  let backgroundPlayerCount = 0;

  async function configureAudioMode(): Promise<void> {
    try {
      // Each call replaces the whole mode, and the defaults differ between platforms.
      await setAudioModeAsync({
        allowsBackgroundRecording: false,
        allowsRecording: false,
        interruptionMode: 'doNotMix',
        playsInSilentMode: true,
        shouldPlayInBackground: backgroundPlayerCount > 0,
        shouldRouteThroughEarpiece: false,
      });
    } catch {
      // Sound still plays in the previous mode, and the next call applies this mode again.
    }
  }

  return {
    configureAudioMode,
    retainBackgroundPlayback() {
      backgroundPlayerCount += 1;
      return () => {
        backgroundPlayerCount -= 1;
      };
    },
  };
}
