import { type DiaryEntry, EMPTY_EPISODE_REVIEW, hasReviewAnswers, reviseEntry } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ScrollBody } from '../../../components/ScrollBody';
import { useFormatDay } from '../../../hooks/useFormatDay';
import { useRecordActivity } from '../../../hooks/useRecordActivity';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';
import { GRADIENTS } from '../../../theme';

import { ReviewQuestions } from './ReviewQuestions';

export function ReviewForm({ entry }: { entry: DiaryEntry }): ReactNode {
  const { t } = useTranslation('diary');
  const navigation = useNavigation();
  const { diary } = useStores();
  const formatDay = useFormatDay();
  const recordActivity = useRecordActivity();
  const showToast = useShowToast();
  const initialReview = entry.review ?? EMPTY_EPISODE_REVIEW;
  const [review, setReview] = useState(initialReview);
  const hasAnswers = hasReviewAnswers(review);
  const isRemoval = !hasAnswers && entry.review !== undefined;
  const canSave = hasAnswers || isRemoval;
  const [discardSheet, allowLeaving] = useUnsavedChangesGuard(canSave && review !== initialReview);

  const [saveReview, isSaving] = useSaveAction(async () => {
    await diary.saveEntry(reviseEntry(entry, { review: isRemoval ? undefined : review }, new Date()));
    allowLeaving();
    navigation.goBack();
    if (isRemoval) showToast({ kind: 'success', message: t('review.removed') });
    else await recordActivity({ kind: 'review', refId: entry.id }, { message: t('review.saved') });
  });

  return (
    <>
      <ScrollBody>
        <Banner
          overline={`${formatDay(entry.date, 'medium')} · ${t('levelSummary', { level: entry.anxietyLevel })}`}
          title={t('review.bannerTitle')}
          titleVariant="heading"
          subtitle={t('review.introduction')}
          gradient={GRADIENTS.ocean}
          minHeight={148}
          paddingBottom="xxl"
        />
        <ReviewQuestions review={review} onChange={setReview} />
      </ScrollBody>
      <ActionBar>
        <Button
          label={t(isRemoval ? 'review.remove' : 'review.save')}
          isDisabled={!canSave}
          isBusy={isSaving}
          onPress={saveReview}
        />
      </ActionBar>
      {discardSheet}
    </>
  );
}
