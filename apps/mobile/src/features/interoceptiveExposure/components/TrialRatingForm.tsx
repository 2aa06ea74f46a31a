import {
  createInteroceptiveTrial,
  type InteroceptiveExercise,
  type InteroceptiveTrial,
  saveInteroceptiveTrial,
} from '@leeward/core';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { HelpIconButton } from '../../../components/HelpIconButton';
import { ScrollBody } from '../../../components/ScrollBody';
import { SessionScreen } from '../../../components/SessionScreen';
import { Text } from '../../../components/Text';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices, useStores } from '../../../providers/contexts';
import { useEndCue } from '../hooks/useEndCue';

import { EmergencyButton } from './EmergencyButton';
import { TrialRatingField } from './TrialRatingField';

interface TrialRatingFormProps extends Pick<InteroceptiveTrial, 'expectedFear' | 'durationS'> {
  exercise: InteroceptiveExercise;
  onSaved: (trial: InteroceptiveTrial) => void;
}

export function TrialRatingForm({
  exercise,
  expectedFear,
  durationS,
  onSaved,
}: TrialRatingFormProps): ReactNode {
  const { t } = useTranslation(['interoceptiveExposure', 'common']);
  const { createId } = useServices();
  const stores = useStores();
  const scrollRef = useRef<ScrollView>(null);
  const [actualFear, setActualFear] = useState<number | null>(null);
  const [similarity, setSimilarity] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isComplete = durationS >= exercise.durationS;
  const title = t(isComplete ? 'rating.title' : 'rating.stoppedTitle');

  useEndCue(title, isComplete);

  const [submitForm, isSaving] = useSaveAction(async () => {
    setIsSubmitted(true);
    if (actualFear === null) return scrollRef.current?.scrollTo({ y: 0 });
    if (similarity === null) return scrollRef.current?.scrollToEnd();
    const ratings = { expectedFear, actualFear, similarity };
    const trial = createInteroceptiveTrial(
      { ...ratings, id: createId(), exerciseId: exercise.id, durationS },
      new Date(),
    );
    await saveInteroceptiveTrial(stores, trial);
    onSaved(trial);
  });

  return (
    <SessionScreen headerAction={<HelpIconButton />}>
      <ScrollBody ref={scrollRef}>
        <Box gap="xs" marginBottom="s">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="onGradientMuted">{t(isComplete ? 'rating.body' : 'rating.stoppedBody')}</Text>
        </Box>
        <TrialRatingField
          rating="actualFear"
          value={actualFear}
          onChange={setActualFear}
          isSubmitted={isSubmitted}
        />
        <TrialRatingField
          rating="similarity"
          value={similarity}
          onChange={setSimilarity}
          isSubmitted={isSubmitted}
        />
      </ScrollBody>
      <ActionBar gap="xxs" paddingBottom="xxs">
        <Button
          variant="inverse"
          size="large"
          label={t('common:save')}
          isBusy={isSaving}
          onPress={submitForm}
        />
        <EmergencyButton />
      </ActionBar>
    </SessionScreen>
  );
}
