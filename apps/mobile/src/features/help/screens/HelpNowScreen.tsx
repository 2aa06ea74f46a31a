import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useShowToast } from '../../../providers/ToastProvider';
import { TOUCH_TARGET } from '../../../theme';
import { MeasureShortcuts } from '../components/MeasureShortcuts';
import { QuickBreathingCard } from '../components/QuickBreathingCard';
import { TalkDownOptions } from '../components/TalkDownOptions';

export function HelpNowScreen(): ReactNode {
  const { t } = useTranslation(['help', 'common', 'emergency']);
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const showToast = useShowToast();

  // An award or an error from the previous screen must not follow the user into an attack.
  useEffect(() => showToast(null), [showToast]);

  return (
    <Screen>
      <Row alignItems="flex-start" gap="none" paddingLeft="l" paddingBottom="s">
        <Box flex={1} paddingTop="s" gap="xxs">
          <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
            {t('title')}
          </Text>
          {!isCompact && <Text color="textMuted">{t('subtitle')}</Text>}
        </Box>
        <IconButton
          icon={X}
          color="text"
          size={TOUCH_TARGET.large}
          label={t('common:close')}
          onPress={() => navigation.goBack()}
        />
      </Row>
      <ScrollBody>
        <TalkDownOptions />
        <QuickBreathingCard />
        <MeasureShortcuts />
      </ScrollBody>
      <ActionBar>
        <Button
          variant="outline"
          size="large"
          icon={Phone}
          label={t('emergency:title')}
          onPress={() => navigation.navigate('Emergency')}
        />
      </ActionBar>
    </Screen>
  );
}
