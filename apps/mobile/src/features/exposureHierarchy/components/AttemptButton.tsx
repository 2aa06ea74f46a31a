import type { StepProgress } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/Button';

/** Opens the attempt in progress, or the plan for a new one. */
export function AttemptButton({
  progress,
  variant,
}: { progress: StepProgress } & Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon={Footprints}
      label={t(progress.activeAttempt ? 'step.resume' : 'step.plan')}
      onPress={() => navigation.navigate('ExposureAttempt', { stepId: progress.step.id })}
    />
  );
}
