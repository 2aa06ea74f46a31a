import type { InteroceptiveExercise, InteroceptiveTrial } from '@leeward/core';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { HelpIconButton } from '../../../components/HelpIconButton';
import { ScrollBody } from '../../../components/ScrollBody';
import { SessionScreen } from '../../../components/SessionScreen';
import { Text } from '../../../components/Text';
import { useSessionTimer } from '../../../hooks/useSessionTimer';
import { MAX_FONT_SCALE } from '../../../theme';

import { CountdownRing } from './CountdownRing';
import { TrialRatingForm } from './TrialRatingForm';
import { TrialSummary } from './TrialSummary';

interface TrialSessionProps {
  exercise: InteroceptiveExercise;
  expectedFear: number;
  onRestart: () => void;
}

export function TrialSession({ exercise, expectedFear, onRestart }: TrialSessionProps): ReactNode {
  const { t } = useTranslation(['interoceptiveExposure', 'common']);
  const [{ status, elapsedS }, timer] = useSessionTimer(exercise.durationS);
  const [savedTrial, setSavedTrial] = useState<InteroceptiveTrial | null>(null);
  const isPaused = status === 'paused';

  if (savedTrial) {
    return (
      <TrialSummary trial={savedTrial} isComplete={elapsedS >= exercise.durationS} onRestart={onRestart} />
    );
  }
  if (status === 'done') {
    return (
      <TrialRatingForm
        exercise={exercise}
        expectedFear={expectedFear}
        durationS={elapsedS}
        onSaved={setSavedTrial}
      />
    );
  }

  return (
    <SessionScreen onClose={timer.stop} headerAction={<HelpIconButton />}>
      <ScrollBody contentContainerStyle={{ justifyContent: 'space-evenly' }}>
        <Box gap="xs">
          <Text role="heading" variant="title" textAlign="center">
            {exercise.title}
          </Text>
          <Text
            variant="article"
            color="onGradientMuted"
            textAlign="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          >
            {t(isPaused ? 'common:paused' : 'session.title')}
          </Text>
        </Box>
        <CountdownRing remainingS={exercise.durationS - elapsedS} durationS={exercise.durationS} />
        <Text color="onGradientMuted" textAlign="center">
          {t('session.hint')}
        </Text>
      </ScrollBody>
      <ActionBar>
        {isPaused && (
          <Button variant="translucent" size="large" label={t('common:resume')} onPress={timer.start} />
        )}
        <Button
          variant="inverse"
          size="large"
          icon={Square}
          isIconFilled
          label={t('common:stop')}
          onPress={timer.stop}
        />
      </ActionBar>
    </SessionScreen>
  );
}
