import { calculateInsights, getTrailingRange } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { useInfluences } from '../../../hooks/useInfluences';
import { useToday } from '../../../hooks/useToday';
import { useStores } from '../../../providers/contexts';
import { DiaryStorageNotice } from '../components/DiaryStorageNotice';
import { TherapistSummaryLink } from '../components/TherapistSummaryLink';

import { AnxietyChartCard } from './AnxietyChartCard';
import { AssociationTable } from './AssociationTable';
import { ReviewInsights } from './ReviewInsights';
import { WeeklyEpisodesCard } from './WeeklyEpisodesCard';

const DEFAULT_DAY_COUNT = 30;

export function InsightsSection(): ReactNode {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const { months } = useStore(useStores().diary);
  const influences = useInfluences();
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const range = getTrailingRange(today, dayCount);
  const insights = calculateInsights(months, influences, range);
  const hasReviews = insights.reviews.reviewCount > 0;

  return (
    <ScrollBody>
      <DiaryStorageNotice />
      <AnxietyChartCard
        insights={insights}
        endDate={today}
        dayCount={dayCount}
        onDayCountChange={setDayCount}
      />
      <AssociationTable associations={insights.associations} />
      <WeeklyEpisodesCard range={range} />
      {hasReviews && <ReviewInsights summary={insights.reviews} />}
      {!hasReviews && insights.episodeCount > 0 && (
        <Notice icon={Lightbulb} title={t('reviews.title')} message={t('reviews.invitation')}>
          <Button
            size="small"
            label={t('reviews.start')}
            onPress={() => navigation.navigate('EpisodeReview')}
          />
        </Notice>
      )}
      <TherapistSummaryLink />
    </ScrollBody>
  );
}
