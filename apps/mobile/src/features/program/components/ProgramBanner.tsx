import type { RecoveryProgram } from '@leeward/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Row } from '../../../components/Row';
import { GRADIENTS } from '../../../theme';
import { useDescribeProgress } from '../hooks/useDescribeProgress';

import { WeekSegments } from './WeekSegments';

/** Its children follow the progress bar. */
export function ProgramBanner({
  program,
  children,
}: PropsWithChildren<{ program: RecoveryProgram }>): ReactNode {
  const { t } = useTranslation('program');
  const describeProgress = useDescribeProgress();

  return (
    <Banner
      gradient={GRADIENTS.ocean}
      overline={describeProgress(program)}
      title={program.currentWeek?.title ?? t('finishedTitle')}
      titleVariant="heading"
      minHeight={148}
      justifyContent="space-between"
    >
      <Row minHeight={22} paddingHorizontal="xs">
        <WeekSegments weeks={program.weeks} isOnGradient />
        {children}
      </Row>
    </Banner>
  );
}
