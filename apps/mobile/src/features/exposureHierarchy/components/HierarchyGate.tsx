import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StoreGate } from '../../../components/StoreGate';
import { useStores } from '../../../providers/contexts';

export function HierarchyGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const { exposureSteps, exposureAttempts } = useStores();
  return (
    <StoreGate title={t('title')} stores={[exposureSteps, exposureAttempts]}>
      {children}
    </StoreGate>
  );
}
