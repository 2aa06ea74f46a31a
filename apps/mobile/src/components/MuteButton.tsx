import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TOUCH_TARGET } from '../theme';

import { IconButton } from './IconButton';

export function MuteButton({ isMuted, onPress }: { isMuted: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      color="text"
      size={TOUCH_TARGET.large}
      label={t(isMuted ? 'unmuteVoice' : 'muteVoice')}
      onPress={onPress}
    />
  );
}
