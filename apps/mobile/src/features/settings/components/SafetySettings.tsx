import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CountrySheet } from '../../../components/CountrySheet';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useCountryCode, useSettings } from '../../../hooks/useSettings';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';

import { SettingsBadge } from './SettingsBadge';
import { SettingsGroup } from './SettingsGroup';

function SafetyNoteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'emergency']);
  const navigation = useNavigation();

  return (
    <Sheet title={t('safetyNote')} onClose={onClose}>
      <Text variant="article" marginBottom="s">
        {t('common:safetyNote.body')}
      </Text>
      <Button
        variant="secondary"
        icon={Phone}
        label={t('emergency:title')}
        onPress={() => navigation.navigate('Emergency')}
      />
    </Sheet>
  );
}

export function SafetySettings(): ReactNode {
  const { t } = useTranslation(['settings', 'emergency']);
  const navigation = useNavigation();
  const { trustedContact } = useSettings();
  const countryCode = useCountryCode();
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<'country' | 'safetyNote' | null>(null);

  return (
    <SettingsGroup title={t('groups.safety')}>
      <ListCard>
        <ListRow
          title={t('country')}
          subtitle={t(`emergency:countries.${countryCode}`)}
          leading={<SettingsBadge icon={MapPin} tone="favourite" />}
          onPress={() => setOpenSheet('country')}
        />
        <ListRow
          title={t('emergency:contact.title')}
          subtitle={trustedContact?.name ?? t('noContact')}
          leading={<SettingsBadge icon={Heart} tone="favourite" />}
          onPress={() => navigation.navigate('TrustedContact')}
        />
        <ListRow
          title={t('safetyNote')}
          leading={<SettingsBadge icon={HeartHandshake} tone="favourite" />}
          onPress={() => setOpenSheet('safetyNote')}
        />
      </ListCard>
      {openSheet === 'country' && (
        <CountrySheet
          value={countryCode}
          onSelect={(code) => updateSettings({ countryCode: code })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'safetyNote' && <SafetyNoteSheet onClose={() => setOpenSheet(null)} />}
    </SettingsGroup>
  );
}
