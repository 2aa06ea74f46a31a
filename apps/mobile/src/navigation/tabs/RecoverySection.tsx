import type { ReactNode } from 'react';

import { ScrollBody } from '../../components/ScrollBody';
import { HierarchyLink } from '../../features/exposureHierarchy/components/HierarchyLink';
import { InteroceptiveLink } from '../../features/interoceptiveExposure/components/InteroceptiveLink';
import { ProgramLink } from '../../features/program/components/ProgramLink';
import { SummaryLink } from '../../features/therapistSummary/components/SummaryLink';

export function RecoverySection(): ReactNode {
  return (
    <ScrollBody>
      <ProgramLink />
      <HierarchyLink />
      <InteroceptiveLink />
      <SummaryLink />
    </ScrollBody>
  );
}
