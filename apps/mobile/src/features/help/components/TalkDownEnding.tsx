import { DEFAULT_BREATHING_SETTINGS, type TalkDownState } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScrollBody } from '../../../components/ScrollBody';
import { SessionScreen } from '../../../components/SessionScreen';
import { StatusView } from '../../../components/StatusView';
import { Text } from '../../../components/Text';
import { useLeaveHelpFlow } from '../../../hooks/useLeaveHelpFlow';

export function TalkDownEnding({
  state,
  onRestart,
}: {
  state: TalkDownState;
  onRestart: () => void;
}): ReactNode {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const leaveHelpFlow = useLeaveHelpFlow();
  const outcome = state.status === 'relieved' ? 'relieved' : 'completed';

  function startBreathing(): void {
    const settings = { ...DEFAULT_BREATHING_SETTINGS, voice: !state.isMuted };
    navigation.navigate('BreathingSession', { settings, isAcute: true });
  }

  return (
    <SessionScreen>
      <ScrollBody>
        <StatusView title={t(`${outcome}Title`)} message={t(`${outcome}Body`)} artworkSize={112} />
        <Text role="heading" variant="overline">
          {t('stillAnxious')}
        </Text>
        <ListCard>
          <ListRow
            title={t('goAgain')}
            leading={<IconBadge icon={RotateCcw} size={36} />}
            onPress={onRestart}
          />
          <ListRow
            title={t('breathe')}
            leading={<IconBadge icon={Wind} tone="info" size={36} />}
            onPress={startBreathing}
          />
          <ListRow
            title={t('callSomeone')}
            leading={<IconBadge icon={Phone} tone="positive" size={36} />}
            onPress={() => navigation.navigate('Emergency')}
          />
        </ListCard>
      </ScrollBody>
      <ActionBar gap="none" paddingBottom="none">
        <Button
          variant="inverse"
          size="large"
          icon={NotebookPen}
          label={t('logEpisode')}
          onPress={() => navigation.navigate('LogEpisode')}
        />
        <Button variant="text" label={t('notNow')} onPress={leaveHelpFlow} />
      </ActionBar>
    </SessionScreen>
  );
}
