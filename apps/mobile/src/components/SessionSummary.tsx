import type { Activity } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRecordActivity } from '../hooks/useRecordActivity';
import { HelpFlowContext, useServices } from '../providers/contexts';

import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { HelpIconButton } from './HelpIconButton';
import { Row } from './Row';
import { ScrollBody } from './ScrollBody';
import { SessionScreen } from './SessionScreen';
import { StatusView } from './StatusView';
import { Tag } from './Tag';

interface SessionSummaryProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Recorded on mount. Null when too little was done to count. */
  activity: Activity | null;
  /** Hides the points, for an exercise that was started from Help now. */
  isAcute: boolean;
  /** Pass false for an exercise during which the user may have fallen asleep. */
  hasHapticCue?: boolean;
  restartLabel: string;
  onRestart: () => void;
}

/** Ends a timed exercise. Its children are tags that say what was done. */
export function SessionSummary({
  title,
  message,
  activity,
  isAcute,
  hasHapticCue = true,
  restartLabel,
  onRestart,
  children,
}: SessionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const recordActivity = useRecordActivity();
  const [points, setPoints] = useState(0);
  useAnnouncement(title);

  const finishSession = useEffectEvent(() => {
    if (hasHapticCue) haptics.playCue('finish');
    if (activity) void recordActivity(activity, { feedback: isAcute ? 'none' : 'inline' }).then(setPoints);
  });
  useEffect(() => finishSession(), []);

  // An exercise that was started from Practice has no Help now beneath it to go back to.
  const helpButton = (
    <HelpFlowContext value={isAcute}>
      <HelpIconButton />
    </HelpFlowContext>
  );

  return (
    <SessionScreen headerAction={helpButton}>
      <ScrollBody>
        <StatusView title={title} message={message}>
          <Row flexWrap="wrap" justifyContent="center" gap="s">
            {children}
            {points > 0 && !isAcute && (
              <Tag icon={Sparkles} tone="negative" label={t('pointsEarned', { count: points })} />
            )}
          </Row>
        </StatusView>
      </ScrollBody>
      <ActionBar>
        <Button variant="inverse" size="large" label={t('done')} onPress={() => navigation.goBack()} />
        <Button variant="translucent" size="large" label={restartLabel} onPress={onRestart} />
      </ActionBar>
    </SessionScreen>
  );
}
