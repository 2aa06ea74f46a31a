import { type StepProgress, upsertRecord } from '@leeward/core';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { ListCard } from '../../../components/ListCard';
import { Row } from '../../../components/Row';
import { SectionHeading } from '../../../components/SectionHeading';
import { StatusView } from '../../../components/StatusView';
import { SwitchRow } from '../../../components/SwitchRow';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useSaveChange } from '../../../hooks/useSaveChange';
import { useStores } from '../../../providers/contexts';

import { BeliefChart } from './BeliefChart';

export function StepOverview({
  progress: { step, finishedAttempts, activeAttempt },
}: {
  progress: StepProgress;
}): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const { exposureSteps } = useStores();
  const setCompleted = useSaveChange((isCompleted: boolean) =>
    exposureSteps.update((steps) => upsertRecord(steps, { ...step, isCompleted, updatedAt: Date.now() })),
  );
  const hasAttempts = finishedAttempts.length > 0;

  return (
    <Box gap="m">
      <Text role="heading" variant="title">
        {step.situation}
      </Text>
      <Row flexWrap="wrap" gap="s">
        <Tag icon={Gauge} tone="negative" label={t('difficulty', { level: step.difficulty })} />
        {activeAttempt && <Tag icon={Footprints} tone="info" label={t('inProgress')} />}
      </Row>
      {hasAttempts ? (
        <BeliefChart attempts={finishedAttempts} />
      ) : (
        <StatusView title={t('step.emptyTitle')} message={t('step.emptyBody')} />
      )}
      <ListCard>
        <SwitchRow
          title={t('step.completedTitle')}
          subtitle={t('step.completedHint')}
          isOn={step.isCompleted}
          onChange={setCompleted}
        />
      </ListCard>
      {hasAttempts && <SectionHeading title={t('step.attemptsTitle')} />}
    </Box>
  );
}
