import {
  applyPlaybackEvent,
  INITIAL_LISTENING_SESSION,
  type ListeningSession,
  type Meditation,
} from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useReducer, useRef } from 'react';

import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useOnInterruption } from '../../../hooks/useOnInterruption';
import { useServices, useStores } from '../../../providers/contexts';
import type { AudioPlayer, PlaybackStatus } from '../../../services/types';

export interface PlaybackControls {
  play: () => void;
  pause: () => void;
  seekTo: (positionS: number) => void;
  /** Loads the audio again and plays it from the current position. */
  loadAudio: () => void;
}

/** Plays the audio of `meditation` from mount to unmount, from its download if there is one. */
export function useMeditationPlayback(meditation: Meditation): [ListeningSession, PlaybackControls] {
  const { audio, contentApi, network } = useServices();
  const { meditationDownloads } = useStores();
  const navigation = useNavigation();
  const [session, dispatchEvent] = useReducer(applyPlaybackEvent, INITIAL_LISTENING_SESSION);
  const playerRef = useRef<AudioPlayer>(null);
  const lockScreenTitle = meditation.narrated ? meditation.title : undefined;
  const reportStatus = useCallback(
    (status: PlaybackStatus) => dispatchEvent({ ...status, timeMs: performance.now() }),
    [],
  );

  function loadAudio(): void {
    const fileUri = meditationDownloads.getFileUri(meditation);
    if (fileUri === null && !network.isOnline()) {
      reportStatus({ state: 'failed', positionS: session.positionS });
      return;
    }
    playerRef.current?.load(fileUri ?? contentApi.getMediaUrl(meditation.audioUrl));
    playerRef.current?.seekTo(session.positionS);
    playerRef.current?.play();
  }

  function seekTo(targetS: number): void {
    const positionS = Math.min(Math.max(0, targetS), meditation.durationS);
    // The player reports the new position only after buffering; until then the thumb would jump back.
    reportStatus({ state: session.state, positionS });
    playerRef.current?.seekTo(positionS);
  }

  const startPlayback = useEffectEvent(loadAudio);
  useEffect(() => {
    const player = audio.createPlayer({ onStatus: reportStatus, lockScreenTitle });
    playerRef.current = player;
    startPlayback();
    return player.release;
  }, [audio, reportStatus, lockScreenTitle]);

  // On-device speech is unreliable in the background, so only a narrated recording continues there.
  useKeepAwake(session.isPlaying && !meditation.narrated);
  useOnInterruption(() => {
    if (!meditation.narrated || !navigation.isFocused()) playerRef.current?.pause();
  });

  return [
    session,
    { play: () => playerRef.current?.play(), pause: () => playerRef.current?.pause(), seekTo, loadAudio },
  ];
}
