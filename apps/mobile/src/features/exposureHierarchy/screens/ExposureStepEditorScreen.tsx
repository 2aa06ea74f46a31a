import { MAX_SITUATION_LENGTH, validateSituation } from '@leeward/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { RatingCard } from '../../../components/RatingCard';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { TextField } from '../../../components/TextField';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useStores } from '../../../providers/contexts';
import { DeleteStepButton } from '../components/DeleteStepButton';
import { SituationSuggestions } from '../components/SituationSuggestions';
import { useSaveStep } from '../hooks/useSaveStep';

/** Without params, the screen adds a step. */
type Props = StaticScreenProps<{ stepId: string } | undefined>;

export function ExposureStepEditorScreen({ route }: Props): ReactNode {
  const { t } = useTranslation(['exposureHierarchy', 'common']);
  const navigation = useNavigation();
  const stepId = route.params?.stepId;
  const steps = useStore(useStores().exposureSteps).value;
  const saved = steps.find(({ id }) => id === stepId) ?? { situation: '', difficulty: null };
  const [situation, setSituation] = useState(saved.situation);
  const [difficulty, setDifficulty] = useState(saved.difficulty);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [otherSteps] = useState(steps.filter(({ id }) => id !== stepId));
  const situationError = validateSituation(situation, otherSteps);
  const [discardSheet, allowLeaving] = useUnsavedChangesGuard(
    situation !== saved.situation || difficulty !== saved.difficulty,
  );
  const saveStep = useSaveStep(stepId);

  const [submitForm, isSaving] = useSaveAction(async () => {
    setIsSubmitted(true);
    Keyboard.dismiss();
    if (situationError || difficulty === null) return;
    await saveStep({ situation, difficulty });
    allowLeaving();
    navigation.goBack();
  });

  function returnToHierarchy(): void {
    allowLeaving();
    navigation.navigate('ExposureHierarchy', undefined, { pop: true });
  }

  return (
    <Screen>
      <NavigationBar title={t(stepId ? 'editor.editTitle' : 'editor.newTitle')} />
      <ScrollBody>
        <TextField
          label={t('editor.situation')}
          placeholder={t('editor.situationPlaceholder')}
          hint={t('editor.situationHint')}
          error={isSubmitted && situationError ? t(`editor.errors.${situationError}`) : undefined}
          value={situation}
          onChangeText={setSituation}
          maxLength={MAX_SITUATION_LENGTH}
        />
        {situation === '' && <SituationSuggestions existingSteps={otherSteps} onSelect={setSituation} />}
        <RatingCard
          label={t('editor.difficulty')}
          minimumLabel={t('editor.minimum')}
          maximumLabel={t('editor.maximum')}
          error={isSubmitted && difficulty === null ? t('ratingRequired') : undefined}
          value={difficulty}
          onChange={setDifficulty}
        />
        {stepId !== undefined && <DeleteStepButton stepId={stepId} onDeleted={returnToHierarchy} />}
      </ScrollBody>
      <ActionBar>
        <Button label={t('common:save')} isBusy={isSaving} onPress={submitForm} />
      </ActionBar>
      {discardSheet}
    </Screen>
  );
}
