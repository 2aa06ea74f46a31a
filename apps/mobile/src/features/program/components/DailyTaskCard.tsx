import { listProgramStores } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { PressableBox } from '../../../components/PressableBox';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useLoadStatus } from '../../../hooks/useLoadStatus';
import { useStores } from '../../../providers/contexts';
import { useDescribeProgress } from '../hooks/useDescribeProgress';
import { useRecoveryProgram } from '../hooks/useRecoveryProgram';
import { useTaskAssignment } from '../hooks/useTaskAssignment';

import { TaskButton } from './TaskButton';
import { WeekSegments } from './WeekSegments';

export function DailyTaskCard(): ReactNode {
  const { t } = useTranslation('program');
  const navigation = useNavigation();
  const program = useRecoveryProgram();
  const status = useLoadStatus(listProgramStores(useStores()));
  const describeProgress = useDescribeProgress();
  useTaskAssignment();

  // Home's storage notice explains a read failure.
  if (!program) return status === 'loading' && <Skeleton cardCount={1} />;

  return (
    <ListCard>
      {program.dailyTask && <TaskButton task={program.dailyTask} />}
      <PressableBox
        aria-label={`${t('title')}: ${describeProgress(program)}`}
        onPress={() => navigation.navigate('RecoveryProgram')}
        flexDirection="row"
        alignItems="center"
        gap="m"
        paddingVertical="s"
      >
        <Text variant="caption" flexShrink={1}>
          {describeProgress(program)}
        </Text>
        <WeekSegments weeks={program.weeks} />
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </PressableBox>
    </ListCard>
  );
}
