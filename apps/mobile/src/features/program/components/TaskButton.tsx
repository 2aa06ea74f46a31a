import { POINT_VALUES, type ProgramTask } from '@leeward/core';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { PressableBox } from '../../../components/PressableBox';
import { Text } from '../../../components/Text';
import { useOpenActivity } from '../../../hooks/useOpenActivity';

const ACTION_SIZE = 48;

/** Today's task. It opens the activity, also for another go after it is done. */
export function TaskButton({ task }: { task: ProgramTask }): ReactNode {
  const { t } = useTranslation('program');
  const openActivity = useOpenActivity();
  const isDone = task.status === 'done';
  const overline = isDone ? t('todayTaskDone') : t('todayTask', { points: POINT_VALUES.task });
  const hint = isDone ? t('nextTaskTomorrow') : task.hint;

  return (
    <PressableBox
      aria-label={`${overline}: ${task.title}`}
      accessibilityHint={hint}
      onPress={() => openActivity(task)}
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingVertical="m"
    >
      <Box flex={1} gap="xxs">
        <Text variant="overline" color={isDone ? 'positive' : 'primaryText'}>
          {overline}
        </Text>
        <Text variant="cardTitle">{task.title}</Text>
        <Text variant="caption">{hint}</Text>
      </Box>
      {isDone ? (
        <IconBadge icon={Check} tone="positive" size={ACTION_SIZE} />
      ) : (
        <Box
          width={ACTION_SIZE}
          height={ACTION_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="full"
          backgroundColor="primary"
        >
          <Icon icon={Play} color="onPrimary" size={20} isFilled />
        </Box>
      )}
    </PressableBox>
  );
}
