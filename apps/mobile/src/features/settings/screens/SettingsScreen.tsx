import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MoonEmblem } from '../../../components/artwork/MoonEmblem';
import { Box } from '../../../components/Box';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { StorageNotice } from '../../../components/StorageNotice';
import { Text } from '../../../components/Text';
import { useServices, useStores } from '../../../providers/contexts';
import { DataSettings } from '../components/DataSettings';
import { GeneralSettings } from '../components/GeneralSettings';
import { SafetySettings } from '../components/SafetySettings';
import { VoiceSettings } from '../components/VoiceSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { deviceInfo } = useServices();
  const { settings } = useStores();

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollBody>
        <StorageNotice stores={[settings]} />
        <GeneralSettings />
        <VoiceSettings />
        <SafetySettings />
        <DataSettings />
        <Box accessible alignItems="center" paddingVertical="s">
          <MoonEmblem size={56} />
          <Text variant="cardTitle" marginTop="s">
            {t('common:appName')}
          </Text>
          <Text variant="caption">{t('version', { version: deviceInfo.appVersion })}</Text>
        </Box>
      </ScrollBody>
    </Screen>
  );
}
