import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Row } from './Row';

const CONTROL_STYLE = {
  color: 'onPrimary',
  backgroundColor: 'gradientHighlight',
  size: 64,
  isFilled: true,
} as const;

interface StepControlsProps {
  isPaused: boolean;
  onPause: () => void;
  onResume: () => void;
  onNext: () => void;
}

/** Pause and Next for an exercise that runs in steps. */
export function StepControls({ isPaused, onPause, onResume, onNext }: StepControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justifyContent="center" gap="xl">
      <IconButton
        {...CONTROL_STYLE}
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'resume' : 'pause')}
        onPress={isPaused ? onResume : onPause}
      />
      <IconButton {...CONTROL_STYLE} icon={SkipForward} label={t('next')} onPress={onNext} />
    </Row>
  );
}
