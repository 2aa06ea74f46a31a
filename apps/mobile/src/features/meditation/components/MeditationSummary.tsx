import { formatClockDuration, isListenComplete, type ListeningSession, type Meditation } from '@leeward/core';
import Headphones from 'lucide-react-native/icons/headphones';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionSummary } from '../../../components/SessionSummary';
import { Tag } from '../../../components/Tag';

interface MeditationSummaryProps {
  meditation: Meditation;
  session: ListeningSession;
  onRestart: () => void;
}

export function MeditationSummary({ meditation, session, onRestart }: MeditationSummaryProps): ReactNode {
  const { t } = useTranslation('meditation', { keyPrefix: 'summary' });
  const isComplete = isListenComplete(session, meditation.durationS);

  return (
    <SessionSummary
      title={t(isComplete ? 'title' : 'skippedTitle')}
      message={t(isComplete ? 'body' : 'skippedBody')}
      activity={isComplete ? { kind: 'meditate', refId: meditation.id } : null}
      isAcute={false}
      // The listener may have fallen asleep.
      hasHapticCue={false}
      restartLabel={t('again')}
      onRestart={onRestart}
    >
      <Tag icon={Headphones} tone="info" label={meditation.title} />
      <Tag icon={Timer} tone="positive" label={formatClockDuration(Math.round(session.listenedS))} />
    </SessionSummary>
  );
}
