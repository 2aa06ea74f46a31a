import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { PressableBox } from '../../../components/PressableBox';
import { useDescribeProgress } from '../hooks/useDescribeProgress';
import { useRecoveryProgram } from '../hooks/useRecoveryProgram';

import { ProgramBanner } from './ProgramBanner';

export function ProgramLink(): ReactNode {
  const { t } = useTranslation('program');
  const navigation = useNavigation();
  const program = useRecoveryProgram();
  const describeProgress = useDescribeProgress();

  if (!program) return null;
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
