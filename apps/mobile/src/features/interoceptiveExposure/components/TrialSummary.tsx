import { type InteroceptiveTrial, MIN_REWARDED_TRIAL_DURATION_S } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionSummary } from '../../../components/SessionSummary';
import { Tag } from '../../../components/Tag';

interface TrialSummaryProps {
  trial: InteroceptiveTrial;
  isComplete: boolean;
  onRestart: () => void;
}

export function TrialSummary({ trial, isComplete, onRestart }: TrialSummaryProps): ReactNode {
  const { t } = useTranslation('interoceptiveExposure', { keyPrefix: 'summary' });
  const isRewarded = trial.durationS >= MIN_REWARDED_TRIAL_DURATION_S;

  return (
    <SessionSummary
      title={t('title')}
      message={t(isComplete ? 'body' : 'stoppedBody')}
      activity={isRewarded ? { kind: 'interoceptive', refId: trial.exerciseId } : null}
      isAcute={false}
      restartLabel={t('again')}
      onRestart={onRestart}
    >
      <Tag tone="info" label={t('expected', { level: trial.expectedFear })} />
      <Tag tone="positive" label={t('actual', { level: trial.actualFear })} />
    </SessionSummary>
  );
}
