import type { SessionTimerControls } from '@leeward/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';

const BUTTON_STYLE = { size: 'large', flexGrow: 1, isIconFilled: true } as const;

interface BreathingControlsProps {
  isPaused: boolean;
  timer: SessionTimerControls;
}

export function BreathingControls({ isPaused, timer }: BreathingControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionBar flexDirection="row" flexWrap="wrap" gap="m">
      <Button {...BUTTON_STYLE} variant="translucent" icon={Square} label={t('stop')} onPress={timer.stop} />
      <Button
        {...BUTTON_STYLE}
        variant="inverse"
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'resume' : 'pause')}
        onPress={isPaused ? timer.start : timer.pause}
      />
    </ActionBar>
  );
}
