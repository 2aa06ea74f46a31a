import { type InteroceptiveExercise, isFearRising } from '@leeward/core';
import Play from 'lucide-react-native/icons/play';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { NavigationBar } from '../../../components/NavigationBar';
import { Notice } from '../../../components/Notice';
import { NumberBadge } from '../../../components/NumberBadge';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { useExerciseTrials } from '../hooks/useExerciseTrials';

import { TrialRatingField } from './TrialRatingField';

interface TrialPreparationProps {
  exercise: InteroceptiveExercise;
  onStart: (expectedFear: number) => void;
}

/** Start is part of the scrolling content, so that it cannot be reached without passing the caution. */
export function TrialPreparation({ exercise, onStart }: TrialPreparationProps): ReactNode {
  const { t } = useTranslation('interoceptiveExposure');
  const trials = useExerciseTrials(exercise.id);
  const [expectedFear, setExpectedFear] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitForm(): void {
    setIsSubmitted(true);
    if (expectedFear !== null) onStart(expectedFear);
  }

  return (
    <Screen>
      <NavigationBar title={exercise.title} />
      <ScrollBody>
        {isFearRising(trials) && (
          <Notice
            icon={Stethoscope}
            title={t('preparation.risingTitle')}
            message={t('preparation.risingBody')}
          />
        )}
        <Card gap="m">
          {exercise.instructions.map((instruction, index) => (
            <Row key={index} alignItems="flex-start">
              <NumberBadge value={index + 1} />
              <Text flex={1}>{instruction}</Text>
            </Row>
          ))}
        </Card>
        {exercise.caution !== '' && (
          <Notice tone="negative" icon={TriangleAlert} message={exercise.caution} />
        )}
        <TrialRatingField
          rating="expectedFear"
          value={expectedFear}
          onChange={setExpectedFear}
          isSubmitted={isSubmitted}
        />
        <Box flexGrow={1} justifyContent="flex-end">
          <Button
            icon={Play}
            isIconFilled
            label={t('preparation.start', { count: exercise.durationS })}
            onPress={submitForm}
          />
        </Box>
      </ScrollBody>
    </Screen>
  );
}
