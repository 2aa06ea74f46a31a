import {
  type ExposureAttempt,
  type ExposureOutcome,
  MAX_OBSERVATION_LENGTH,
  PREDICTION_RESULTS,
  saveExposureAttempt,
} from '@leeward/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/FieldError';
import { NavigationBar } from '../../../components/NavigationBar';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useRecordActivity } from '../../../hooks/useRecordActivity';
import { useRevealLastField } from '../../../hooks/useRevealLastField';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useStores } from '../../../providers/contexts';

import { BeliefField } from './BeliefField';
import { PredictionCard } from './PredictionCard';

export function AttemptOutcomeForm({ attempt }: { attempt: ExposureAttempt }): ReactNode {
  const { t } = useTranslation(['exposureHierarchy', 'common']);
  const navigation = useNavigation();
  const stores = useStores();
  const recordActivity = useRecordActivity();
  const scrollRef = useRef<ScrollView>(null);
  const [observationRef, scrollProps] = useRevealLastField(scrollRef);
  const [result, setResult] = useState<ExposureOutcome['result'] | null>(null);
  const [beliefAfterPercent, setBeliefAfterPercent] = useState<number | null>(null);
  const [observation, setObservation] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [discardSheet, allowLeaving] = useUnsavedChangesGuard(observation !== '');

  const [finishAttempt, isSaving] = useSaveAction(async (outcome: ExposureOutcome) => {
    await saveExposureAttempt(stores, { ...attempt, outcome, updatedAt: Date.now() });
    void recordActivity(
      { kind: 'exposure', refId: `exposure/${attempt.stepId}` },
      { message: t('outcome.saved') },
    );
    allowLeaving();
    navigation.dispatch(StackActions.popTo('ExposureStep', { stepId: attempt.stepId }));
  });

  function submitForm(): void {
    setIsSubmitted(true);
    Keyboard.dismiss();
    if (result === null || beliefAfterPercent === null) scrollRef.current?.scrollTo({ y: 0 });
    else finishAttempt({ result, beliefAfterPercent, observation: observation.trim() });
  }

  return (
    <Screen>
      <NavigationBar title={t('outcome.title')} />
      <ScrollBody ref={scrollRef} {...scrollProps}>
        <PredictionCard attempt={attempt} />
        <Text variant="bodyStrong">{t('outcome.result')}</Text>
        <ChipGroup>
          {PREDICTION_RESULTS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`outcome.answers.${option}`)}
              isSelected={option === result}
              onPress={() => setResult(option)}
            />
          ))}
        </ChipGroup>
        {isSubmitted && result === null && <FieldError message={t('outcome.resultRequired')} />}
        {result === 'yes' && <Notice message={t('outcome.occurredAdvice')} />}
        <BeliefField
          label={t('outcome.belief')}
          value={beliefAfterPercent}
          onChange={setBeliefAfterPercent}
          isSubmitted={isSubmitted}
        />
        <TextField
          ref={observationRef}
          multiline
          label={t('outcome.observation')}
          placeholder={t('outcome.observationPlaceholder')}
          value={observation}
          onChangeText={setObservation}
          maxLength={MAX_OBSERVATION_LENGTH}
          minHeight={96}
        />
      </ScrollBody>
      <ActionBar>
        <Button label={t('common:save')} isBusy={isSaving} onPress={submitForm} />
      </ActionBar>
      {discardSheet}
    </Screen>
  );
}
