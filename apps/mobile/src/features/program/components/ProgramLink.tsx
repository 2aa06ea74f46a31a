import { listProgramStores } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { PressableBox } from '../../../components/PressableBox';
import { Skeleton } from '../../../components/Skeleton';
import { StorageNotice } from '../../../components/StorageNotice';
import { useLoadStatus } from '../../../hooks/useLoadStatus';
import { useStores } from '../../../providers/contexts';
import { useDescribeProgress } from '../hooks/useDescribeProgress';
import { useRecoveryProgram } from '../hooks/useRecoveryProgram';

import { ProgramBanner } from './ProgramBanner';

export function ProgramLink(): ReactNode {
  const { t } = useTranslation('program');
  const navigation = useNavigation();
  const program = useRecoveryProgram();
  const programStores = listProgramStores(useStores());
  const status = useLoadStatus(programStores);
  const describeProgress = useDescribeProgress();

  if (status === 'loading') return <Skeleton cardCount={1} />;
  if (!program) return <StorageNotice stores={programStores} />;
  return (
    <PressableBox
      aria-label={`${t('title')}: ${describeProgress(program)}`}
      onPress={() => navigation.navigate('RecoveryProgram')}
    >
      <ProgramBanner program={program}>
        <Icon icon={ChevronRight} color="onPrimary" />
      </ProgramBanner>
    </PressableBox>
  );
}
