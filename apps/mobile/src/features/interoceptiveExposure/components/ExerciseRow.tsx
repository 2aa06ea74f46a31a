import type { InteroceptiveExercise } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { CONTENT_ICONS } from '../../../content/contentIcons';
import type { Tone } from '../../../theme';
import { useExerciseTrials } from '../hooks/useExerciseTrials';

export function ExerciseRow({ exercise, tone }: { exercise: InteroceptiveExercise; tone: Tone }): ReactNode {
  const { t } = useTranslation('interoceptiveExposure');
  const navigation = useNavigation();
  const trials = useExerciseTrials(exercise.id);
  const latestTrial = trials.at(-1);
  const history =
    latestTrial && t('list.history', { count: trials.length, similarity: latestTrial.similarity });

  return (
    <ListRow
      title={exercise.title}
      subtitle={[exercise.sensations, history].filter(Boolean).join('\n')}
      leading={<IconBadge icon={CONTENT_ICONS[exercise.icon]} tone={tone} />}
      onPress={() => navigation.navigate('InteroceptiveExercise', { exerciseId: exercise.id })}
    />
  );
}
