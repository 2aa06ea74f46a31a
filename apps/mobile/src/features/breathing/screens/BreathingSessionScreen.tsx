import type { BreathingSettings } from '@leeward/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useMuteToggle } from '../../../hooks/useMuteToggle';
import { BreathingSession } from '../components/BreathingSession';

/** `isAcute` marks a session started from Help now, whose summary shows no points. */
type Props = StaticScreenProps<{ settings: BreathingSettings; isAcute?: boolean }>;

export function BreathingSessionScreen({ route: { params } }: Props): ReactNode {
  const [sessionIndex, setSessionIndex] = useState(0);
  const [isMuted, toggleMute] = useMuteToggle(!params.settings.voice);
  return (
    <BreathingSession
      key={sessionIndex}
      settings={params.settings}
      isAcute={params.isAcute ?? false}
      isMuted={isMuted}
      onToggleMute={toggleMute}
      onRestart={() => setSessionIndex(sessionIndex + 1)}
    />
  );
}
