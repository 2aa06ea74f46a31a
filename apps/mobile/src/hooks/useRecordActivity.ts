import { type Activity, recordActivity, toIsoDate } from '@leeward/core';
import { useTranslation } from 'react-i18next';

import { useContent } from '../content/useContent';
import { useStores } from '../providers/contexts';
import { useShowToast } from '../providers/ToastProvider';

interface RecordOptions {
  /**
   * `inline`: the caller shows the activity's points, and only a completed task gets a toast.
   * `none`: neither points nor errors are shown, as during an attack.
   */
  feedback?: 'toast' | 'inline' | 'none';
  /** A confirmation, such as "Entry saved", that shares the toast with the points. */
  message?: string;
}

/**
 * Returns a function that records a finished activity. It resolves with the activity's own points,
 * without those for today's task, and never rejects.
 */
export function useRecordActivity(): (activity: Activity, options?: RecordOptions) => Promise<number> {
  const { t } = useTranslation(['common', 'program']);
  const stores = useStores();
  const content = useContent();
  const showToast = useShowToast();

  return async (activity, { feedback = 'toast', message } = {}) => {
    function showFeedback(kind: 'success' | 'award' | 'error', details: string[]): void {
      const text = [message, ...details].filter(Boolean).join(' · ');
      if (feedback !== 'none' && text) showToast({ kind, message: text });
    }

    try {
      const context = { content, today: toIsoDate(new Date()) };
      const { points, taskPoints } = await recordActivity(stores, activity, context);
      const awards: string[] = [];
      if (points > 0 && feedback === 'toast') awards.push(t('pointsEarned', { count: points }));
      if (taskPoints) awards.push(t('program:taskAward', { points: taskPoints }));

      if (taskPoints === null) showFeedback('error', [t('pointsNotSaved')]);
      else showFeedback(awards.length > 0 ? 'award' : 'success', awards);
      return points;
    } catch {
      showFeedback('error', [t('pointsNotSaved')]);
      return 0;
    }
  };
}
