import { DEFAULT_BREATHING_SETTINGS } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { MoonEmblem } from '../../../components/artwork/MoonEmblem';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScrollBody } from '../../../components/ScrollBody';
import { SessionScreen } from '../../../components/SessionScreen';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useLeaveHelpFlow } from '../../../hooks/useLeaveHelpFlow';

/** The compact layout has no artwork, so that "Call someone" is visible without scrolling. */
function EndingMessage({ title, message }: { title: string; message: string }): ReactNode {
  const isCompact = useIsCompact();
  useAnnouncement(title);

  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="s">
      {!isCompact && (
        <Box marginBottom="m">
          <MoonEmblem size={128} />
        </Box>
      )}
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} textAlign="center">
        {title}
      </Text>
      <Text color="onGradientMuted" textAlign="center" paddingHorizontal={isCompact ? 'none' : 'xxl'}>
        {message}
      </Text>
    </Box>
  );
}

interface TalkDownEndingProps {
  outcome: 'relieved' | 'completed';
  isMuted: boolean;
  onRestart: () => void;
}

export function TalkDownEnding({ outcome, isMuted, onRestart }: TalkDownEndingProps): ReactNode {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const leaveHelpFlow = useLeaveHelpFlow();

  function startBreathing(): void {
    const settings = { ...DEFAULT_BREATHING_SETTINGS, voice: !isMuted };
    navigation.navigate('BreathingSession', { settings, isAcute: true });
  }

  return (
    <SessionScreen>
      <ScrollBody>
        <EndingMessage title={t(`${outcome}Title`)} message={t(`${outcome}Body`)} />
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
