import type { CountryCode } from '@leeward/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountrySheet } from '../../../components/CountrySheet';
import { CrisisResourceList } from '../../../components/CrisisResourceList';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useCountryCode } from '../../../hooks/useSettings';
import { useStores } from '../../../providers/contexts';
import { TrustedContactCard } from '../components/TrustedContactCard';
import { WarningSigns } from '../components/WarningSigns';

export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation('emergency');
  const { settings } = useStores();
  const storedCountryCode = useCountryCode();
  const [chosenCountryCode, setChosenCountryCode] = useState<CountryCode>();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const countryCode = chosenCountryCode ?? storedCountryCode;

  /** The choice applies to this screen even when it cannot be stored. */
  function chooseCountry(code: CountryCode): void {
    setChosenCountryCode(code);
    settings.update((current) => ({ ...current, countryCode: code })).catch(() => undefined);
  }

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollBody>
        <ListCard>
          <ListRow
            title={t(`countries.${countryCode}`)}
            subtitle={t('changeCountry')}
            leading={<Icon icon={MapPin} color="primaryText" />}
            onPress={() => setIsChoosingCountry(true)}
          />
        </ListCard>
        <CrisisResourceList countryCode={countryCode} />
        <TrustedContactCard />
        <WarningSigns />
      </ScrollBody>
      {isChoosingCountry && (
        <CountrySheet
          value={countryCode}
          onSelect={chooseCountry}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </Screen>
  );
}
