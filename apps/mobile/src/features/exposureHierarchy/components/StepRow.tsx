import { MAX_ANXIETY_LEVEL, type StepProgress } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ProgressMarker } from '../../../components/ProgressMarker';
import { Row } from '../../../components/Row';
import { useIsCompact } from '../../../hooks/useIsCompact';

function DifficultyMeter({ difficulty }: { difficulty: number }): ReactNode {
  return (
    <Row aria-hidden gap="xxs" alignItems="flex-end">
      {Array.from({ length: MAX_ANXIETY_LEVEL }, (_, index) => (
        <Box
          key={index}
          width={3}
          height={6 + index * 2}
          borderRadius="full"
          backgroundColor={index < difficulty ? 'primaryText' : 'border'}
        />
      ))}
    </Row>
  );
}

function Connector({ isVisible }: { isVisible: boolean }): ReactNode {
  return <Box flex={1} width={3} backgroundColor={isVisible ? 'controlTint' : 'transparent'} />;
}

interface StepRowProps {
  progress: StepProgress;
  index: number;
  isLast: boolean;
  isCurrent: boolean;
}

export function StepRow({ progress, index, isLast, isCurrent }: StepRowProps): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { step, finishedAttempts, activeAttempt } = progress;

  function describeStatus(): string {
    if (activeAttempt) return t('inProgress');
    if (step.isCompleted) return t('completed');
    return finishedAttempts.length === 0
      ? t('notTried')
      : t('attemptCount', { count: finishedAttempts.length });
  }

  return (
    <Row alignItems="stretch">
      <Box alignItems="center">
        <Connector isVisible={index > 0} />
        <ProgressMarker number={index + 1} isCurrent={isCurrent} isCompleted={step.isCompleted} />
        <Connector isVisible={!isLast} />
      </Box>
      <Card
        flex={1}
        marginVertical="xs"
        paddingVertical="none"
        borderColor={isCurrent ? 'primaryText' : 'border'}
      >
        <ListRow
          title={step.situation}
          subtitle={`${t('difficulty', { level: step.difficulty })} · ${describeStatus()}`}
          trailing={!isCompact && <DifficultyMeter difficulty={step.difficulty} />}
          onPress={() => navigation.navigate('ExposureStep', { stepId: step.id })}
        />
      </Card>
    </Row>
  );
}
