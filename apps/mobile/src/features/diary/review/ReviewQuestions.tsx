import { type EpisodeReview, needsMedicalAdvice, REVIEW_OPTIONS } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';

import { MultipleChoiceQuestion, SingleChoiceQuestion } from './ChipQuestion';

interface ReviewQuestionsProps {
  review: EpisodeReview;
  onChange: (review: EpisodeReview) => void;
}

function FearQuestions({ review, onChange }: ReviewQuestionsProps): ReactNode {
  const { t } = useTranslation('diary', { keyPrefix: 'review' });
  const navigation = useNavigation();
  return (
    <>
      <SingleChoiceQuestion
        title={t('questions.fear')}
        options={REVIEW_OPTIONS.fear}
        getLabel={(option) => t(`fear.${option}`)}
        value={review.fear}
        onChange={(fear) => onChange({ ...review, fear, fearOccurred: null })}
      />
      {review.fear !== null && (
        <SingleChoiceQuestion
          title={t('questions.fearOccurred')}
          options={[false, true]}
          getLabel={(hasOccurred) => t(hasOccurred ? 'fearOccurred.yes' : 'fearOccurred.no')}
          value={review.fearOccurred}
          onChange={(fearOccurred) => onChange({ ...review, fearOccurred })}
        />
      )}
      {needsMedicalAdvice(review) && (
        <Notice tone="negative" icon={Stethoscope} message={t('medicalAdvice')}>
          <Button
            variant="outline"
            size="small"
            label={t('emergencyNumbers')}
            onPress={() => navigation.navigate('Emergency')}
          />
        </Notice>
      )}
    </>
  );
}

export function ReviewQuestions({ review, onChange }: ReviewQuestionsProps): ReactNode {
  const { t } = useTranslation('diary', { keyPrefix: 'review' });
  return (
    <>
      <SingleChoiceQuestion
        title={t('questions.location')}
        options={REVIEW_OPTIONS.location}
        getLabel={(option) => t(`location.${option}`)}
        value={review.location}
        onChange={(location) => onChange({ ...review, location })}
      />
      <SingleChoiceQuestion
        title={t('questions.duration')}
        options={REVIEW_OPTIONS.duration}
        getLabel={(option) => t(`duration.${option}`)}
        value={review.duration}
        onChange={(duration) => onChange({ ...review, duration })}
      />
      <MultipleChoiceQuestion
        title={t('questions.sensations')}
        options={REVIEW_OPTIONS.sensations}
        getLabel={(option) => t(`sensations.${option}`)}
        value={review.sensations}
        onChange={(sensations) => onChange({ ...review, sensations })}
      />
      <FearQuestions review={review} onChange={onChange} />
      <MultipleChoiceQuestion
        title={t('questions.copingStrategies')}
        options={REVIEW_OPTIONS.copingStrategies}
        getLabel={(option) => t(`copingStrategies.${option}`)}
        value={review.copingStrategies}
        onChange={(copingStrategies) => onChange({ ...review, copingStrategies })}
      />
    </>
  );
}
