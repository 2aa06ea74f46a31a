import {
  createExposureAttempt,
  type ExposurePlan,
  MAX_PREDICTION_LENGTH,
  saveExposureAttempt,
  type StepProgress,
} from '@leeward/core';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useServices, useStores } from '../../../providers/contexts';

import { BeliefField } from './BeliefField';
import { SafetyHabitField } from './SafetyHabitField';

/** Starts from the previous attempt's prediction and habit, because a repeat usually tests the same fear. */
export function AttemptPlanForm({
  progress: { step, finishedAttempts },
}: {
  progress: StepProgress;
}): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const { createId } = useServices();
  const stores = useStores();
  const scrollRef = useRef<ScrollView>(null);
  const previousPlan = finishedAttempts.at(-1) ?? { prediction: '', omittedSafetyHabit: '' };
  const [prediction, setPrediction] = useState(previousPlan.prediction);
  const [omittedSafetyHabit, setOmittedSafetyHabit] = useState(previousPlan.omittedSafetyHabit);
  const [beliefBeforePercent, setBeliefBeforePercent] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isPredictionMissing = prediction.trim() === '';
  const [discardSheet] = useUnsavedChangesGuard(
    prediction !== previousPlan.prediction || omittedSafetyHabit !== previousPlan.omittedSafetyHabit,
  );

  const [startAttempt, isSaving] = useSaveAction((plan: ExposurePlan) =>
    saveExposureAttempt(
      stores,
      createExposureAttempt({ ...plan, id: createId(), stepId: step.id }, new Date()),
    ),
  );

  function submitForm(): void {
    setIsSubmitted(true);
    Keyboard.dismiss();
    if (isPredictionMissing || beliefBeforePercent === null) scrollRef.current?.scrollTo({ y: 0 });
    else startAttempt({ prediction, beliefBeforePercent, omittedSafetyHabit });
  }

  return (
    <Screen>
      <NavigationBar title={t('plan.title')} />
      <ScrollBody ref={scrollRef}>
        <Text role="heading" variant="heading">
          {step.situation}
        </Text>
        <TextField
          multiline
          label={t('plan.prediction')}
          placeholder={t('plan.predictionPlaceholder')}
          hint={t('plan.predictionHint')}
          error={isSubmitted && isPredictionMissing ? t('plan.predictionRequired') : undefined}
          value={prediction}
          onChangeText={setPrediction}
          maxLength={MAX_PREDICTION_LENGTH}
          minHeight={68}
        />
        <BeliefField
          label={t('plan.belief')}
          value={beliefBeforePercent}
          onChange={setBeliefBeforePercent}
          isSubmitted={isSubmitted}
        />
        <SafetyHabitField value={omittedSafetyHabit} onChange={setOmittedSafetyHabit} />
      </ScrollBody>
      <ActionBar>
        <Button label={t('plan.start')} isBusy={isSaving} onPress={submitForm} />
      </ActionBar>
      {discardSheet}
    </Screen>
  );
}
