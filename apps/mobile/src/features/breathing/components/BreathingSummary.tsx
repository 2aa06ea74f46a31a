import {
  type BreathingSettings,
  countCompletedRounds,
  formatClockDuration,
  formatPattern,
} from '@leeward/core';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionSummary } from '../../../components/SessionSummary';
import { Tag } from '../../../components/Tag';

interface BreathingSummaryProps {
  settings: BreathingSettings;
  elapsedS: number;
  isAcute: boolean;
  onRestart: () => void;
}

export function BreathingSummary({
  settings,
  elapsedS,
  isAcute,
  onRestart,
}: BreathingSummaryProps): ReactNode {
  const { t } = useTranslation('breathing');
  const roundCount = countCompletedRounds(settings, elapsedS);
  const isComplete = roundCount === settings.rounds;

  return (
    <SessionSummary
      title={t(isComplete ? 'summary.title' : 'summary.stoppedTitle')}
      message={t(isComplete ? 'summary.body' : 'summary.stoppedBody')}
      activity={roundCount > 0 ? { kind: 'breathe', refId: formatPattern(settings) } : null}
      isAcute={isAcute}
      restartLabel={t('summary.again')}
      onRestart={onRestart}
    >
      <Tag icon={Repeat} tone="info" label={t('roundCount', { count: roundCount })} />
      <Tag icon={Timer} tone="positive" label={formatClockDuration(elapsedS)} />
    </SessionSummary>
  );
}
