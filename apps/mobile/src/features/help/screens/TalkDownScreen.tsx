import { getTalkDownScript } from '@leeward/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useContentSnapshot } from '../../../content/useContent';
import { useMuteToggle } from '../../../hooks/useMuteToggle';
import { TalkDownPlayer } from '../components/TalkDownPlayer';

type Props = StaticScreenProps<{ scriptId?: string; isSilent?: boolean }>;

/** Among other people, a voice that starts by itself would draw attention. */
const SILENT_SCRIPT_ID = 'public';

export function TalkDownScreen({ route: { params } }: Props): ReactNode {
  const content = useContentSnapshot();
  const script = getTalkDownScript(content, params.scriptId);
  const [isMuted, toggleMute] = useMuteToggle(params.isSilent ?? script.id === SILENT_SCRIPT_ID);

  return (
    <TalkDownPlayer
      // Settings that load late can change the language, whose script may have other steps.
      key={content.locale}
      script={script}
      locale={content.locale}
      isMuted={isMuted}
      onToggleMute={toggleMute}
    />
  );
}
