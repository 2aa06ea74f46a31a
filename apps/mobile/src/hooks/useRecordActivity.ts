import { type Activity, recordActivity } from '@leeward/core';
import { useTranslation } from 'react-i18next';

import { useStores } from '../providers/contexts';
import { useShowToast } from '../providers/ToastProvider';

interface RecordOptions {
  /** `inline`: the caller shows the points. `none`: neither points nor errors are shown, as during an attack. */
  feedback?: 'toast' | 'inline' | 'none';
  /** A confirmation, such as "Entry saved", that shares the toast with the points. */
  message?: string;
}

/** Returns a function that records a finished activity and resolves with the points earned. It never rejects. */
export function useRecordActivity(): (activity: Activity, options?: RecordOptions) => Promise<number> {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useShowToast();

  return async (activity, { feedback = 'toast', message } = {}) => {
    function showFeedback(kind: 'success' | 'award' | 'error', detail?: string): void {
      const text = [message, detail].filter(Boolean).join(' · ');
      if (feedback !== 'none' && text) showToast({ kind, message: text });
    }

    try {
      const { points } = await recordActivity(stores, activity);
      if (points > 0 && feedback === 'toast') showFeedback('award', t('pointsEarned', { count: points }));
      else showFeedback('success');
      return points;
    } catch {
      showFeedback('error', t('pointsNotSaved'));
      return 0;
    }
  };
}
