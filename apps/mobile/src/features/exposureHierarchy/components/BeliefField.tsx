import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingCard } from '../../../components/RatingCard';

interface BeliefFieldProps {
  label: string;
  value: number | null;
  onChange: (percent: number) => void;
  isSubmitted: boolean;
}

export function BeliefField({ isSubmitted, ...props }: BeliefFieldProps): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  return (
    <RatingCard
      maximum={100}
      step={10}
      unit={t('percent', { percent: '' })}
      minimumLabel={t('plan.minimum')}
      maximumLabel={t('plan.maximum')}
      error={isSubmitted && props.value === null ? t('ratingRequired') : undefined}
      {...props}
    />
  );
}
