import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingCard } from '../../../components/RatingCard';

interface TrialRatingFieldProps {
  rating: 'expectedFear' | 'actualFear' | 'similarity';
  value: number | null;
  onChange: (value: number) => void;
  isSubmitted: boolean;
}

export function TrialRatingField({ rating, value, onChange, isSubmitted }: TrialRatingFieldProps): ReactNode {
  const { t } = useTranslation('interoceptiveExposure');
  const scale = rating === 'similarity' ? 'similarityScale' : 'fearScale';
  return (
    <RatingCard
      label={t(`rating.${rating}`)}
      minimumLabel={t(`${scale}.minimum`)}
      maximumLabel={t(`${scale}.maximum`)}
      error={isSubmitted && value === null ? t('ratingRequired') : undefined}
      value={value}
      onChange={onChange}
    />
  );
}
