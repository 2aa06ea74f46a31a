import { LOCALES, THEME_PREFERENCES } from '@leeward/core';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { useSettings } from '../../../hooks/useSettings';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';

import { SettingsBadge } from './SettingsBadge';
import { SettingsGroup } from './SettingsGroup';

const LOCALE_PREFERENCES = ['system', ...LOCALES] as const;

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);

  return (
    <SettingsGroup title={t('groups.general')}>
      <ListCard>
        <ListRow
          title={t('language')}
          subtitle={t(`languages.${settings.locale}`)}
          leading={<SettingsBadge icon={Languages} />}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          title={t('theme')}
          subtitle={t(`themes.${settings.theme}`)}
          leading={<SettingsBadge icon={SunMoon} />}
          onPress={() => setOpenSheet('theme')}
        />
      </ListCard>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('language')}
          options={LOCALE_PREFERENCES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={settings.locale}
          onSelect={(locale) => updateSettings({ locale })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'theme' && (
        <OptionSheet
          title={t('theme')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={settings.theme}
          onSelect={(theme) => updateSettings({ theme })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </SettingsGroup>
  );
}
