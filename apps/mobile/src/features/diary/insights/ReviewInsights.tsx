import type { ReviewSummary } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Box } from '../../../components/Box';
import { Row } from '../../../components/Row';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';

import { FrequencyCard } from './FrequencyCard';

function FearEvidenceBanner({ summary }: { summary: ReviewSummary }): ReactNode {
  const { t } = useTranslation(['insights', 'diary']);
  return (
    <Banner
      overline={t('reviews.fearsOccurred')}
      title={t('reviews.occurrences', {
        occurredCount: summary.occurredFearCount,
        count: summary.checkedFearCount,
      })}
      gap="xl"
    >
      <Box gap="s" padding="m" borderRadius="card" backgroundColor="gradientShade">
        {summary.fears.map(({ option, count, occurredCount }) => (
          <Row key={option} accessible justifyContent="space-between" flexWrap="wrap" rowGap="none">
            <Text variant="bodyStrong" color="onPrimary" flexShrink={1}>
              {t(`diary:review.fear.${option}`)}
            </Text>
            <Text color="onGradientMuted">{t('reviews.share', { count: occurredCount, total: count })}</Text>
          </Row>
        ))}
      </Box>
    </Banner>
  );
}

export function ReviewInsights({ summary }: { summary: ReviewSummary }): ReactNode {
  const { t } = useTranslation(['insights', 'diary']);
  const { reviewCount } = summary;
  return (
    <>
      <SectionHeading title={t('reviews.title')} subtitle={t('reviews.subtitle', { count: reviewCount })} />
      {summary.checkedFearCount > 0 && <FearEvidenceBanner summary={summary} />}
      <FrequencyCard
        title={t('reviews.sensations')}
        counts={summary.sensations}
        reviewCount={reviewCount}
        getLabel={(option) => t(`diary:review.sensations.${option}`)}
      />
      <FrequencyCard
        title={t('reviews.locations')}
        counts={summary.locations}
        reviewCount={reviewCount}
        getLabel={(option) => t(`diary:review.location.${option}`)}
      />
      <FrequencyCard
        title={t('reviews.durations')}
        counts={summary.durations}
        reviewCount={reviewCount}
        getLabel={(option) => t(`diary:review.duration.${option}`)}
      />
      <FrequencyCard
        title={t('reviews.copingStrategies')}
        counts={summary.copingStrategies}
        reviewCount={reviewCount}
        getLabel={(option) => t(`diary:review.copingStrategies.${option}`)}
      />
    </>
  );
}
