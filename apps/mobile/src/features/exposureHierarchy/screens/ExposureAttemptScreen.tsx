import type { ExposureAttempt } from '@leeward/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ActiveAttempt } from '../components/ActiveAttempt';
import { AttemptOutcomeForm } from '../components/AttemptOutcomeForm';
import { AttemptPlanForm } from '../components/AttemptPlanForm';
import { useExposureHierarchy } from '../hooks/useExposureHierarchy';

/** The stored attempt decides between planning and in progress, so the state survives a restart. */
export function ExposureAttemptScreen({
  route: { params },
}: StaticScreenProps<{ stepId: string }>): ReactNode {
  const progress = useExposureHierarchy().find(({ step }) => step.id === params.stepId);
  const [attemptToFinish, setAttemptToFinish] = useState<ExposureAttempt | null>(null);

  if (!progress) return null;
  if (attemptToFinish) return <AttemptOutcomeForm attempt={attemptToFinish} />;
  const { step, activeAttempt } = progress;
  if (!activeAttempt) return <AttemptPlanForm progress={progress} />;
  return (
    <ActiveAttempt step={step} attempt={activeAttempt} onFinish={() => setAttemptToFinish(activeAttempt)} />
  );
}
