import type { StepProgress } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { GRADIENTS } from '../../../theme';

import { AttemptButton } from './AttemptButton';

export function CurrentStepBanner({ progress }: { progress: StepProgress | undefined }): ReactNode {
  const { t } = useTranslation('exposureHierarchy');

  if (!progress) {
    return (
      <Banner
        gradient={GRADIENTS.ocean}
        titleVariant="heading"
        title={t('ladder.allCompletedTitle')}
        subtitle={t('ladder.allCompletedBody')}
        minHeight={148}
      />
    );
  }
  return (
    <Banner
      gradient={GRADIENTS.ocean}
      titleVariant="heading"
      overline={t(progress.activeAttempt ? 'inProgress' : 'ladder.nextStep')}
      title={progress.step.situation}
      minHeight={176}
      justifyContent="space-between"
    >
      <AttemptButton variant="inverse" progress={progress} />
    </Banner>
  );
}
