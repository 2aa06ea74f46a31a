import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSettings } from '../../../hooks/useSettings';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';
import { useVoiceTest } from '../hooks/useVoiceTest';

import { SettingsBadge } from './SettingsBadge';
import { SettingsGroup } from './SettingsGroup';
import { WarningNotice } from './WarningNotice';

export function VoiceSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { problem, isSpeaking, toggleSample } = useVoiceTest();

  return (
    <SettingsGroup title={t('groups.voice')}>
      <ListCard>
        <SwitchRow
          title={t('voice.title')}
          subtitle={t('voice.hint')}
          leading={<SettingsBadge icon={Volume2} tone="info" />}
          isOn={settings.voice}
          onChange={(voice) => updateSettings({ voice })}
        />
        <ListRow
          title={t(isSpeaking ? 'voice.stopTest' : 'voice.test')}
          leading={<SettingsBadge icon={AudioLines} tone="info" />}
          trailing={<Icon icon={isSpeaking ? Square : Play} color="primaryText" size={18} isFilled />}
          onPress={toggleSample}
        />
      </ListCard>
      {problem === 'missing' && <Notice message={t('voice.missing')} />}
      {problem === 'failed' && <WarningNotice message={t('voice.failed')} />}
    </SettingsGroup>
  );
}
