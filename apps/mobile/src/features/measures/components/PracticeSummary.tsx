import { formatClockDuration, isMeasurePractised, type Measure } from '@leeward/core';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionSummary } from '../../../components/SessionSummary';
import { Tag } from '../../../components/Tag';
import { CONTENT_ICONS } from '../../../content/contentIcons';

interface PracticeSummaryProps {
  measure: Measure;
  practisedS: number;
  isAcute: boolean;
  onRestart: () => void;
}

export function PracticeSummary({
  measure,
  practisedS,
  isAcute,
  onRestart,
}: PracticeSummaryProps): ReactNode {
  const { t } = useTranslation('measures', { keyPrefix: 'summary' });
  const isPractised = isMeasurePractised(measure, practisedS);
  const practisedOutcome = isAcute ? 'acute' : 'practised';
  const outcome = isPractised ? practisedOutcome : 'stopped';

  return (
    <SessionSummary
      title={t(`${outcome}Title`)}
      message={t(`${outcome}Body`)}
      activity={isPractised ? { kind: 'practise', refId: measure.id } : null}
      isAcute={isAcute}
      restartLabel={t('again')}
      onRestart={onRestart}
    >
      <Tag icon={CONTENT_ICONS[measure.icon]} tone="info" label={measure.title} />
      <Tag icon={Timer} tone="positive" label={formatClockDuration(practisedS)} />
    </SessionSummary>
  );
}
