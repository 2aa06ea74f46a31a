import { listPersistentStores } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppTitleBar } from '../../../components/AppTitleBar';
import { HelpBanner } from '../../../components/HelpBanner';
import { HelpIconButton } from '../../../components/HelpIconButton';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { StorageNotice } from '../../../components/StorageNotice';
import { useStores } from '../../../providers/contexts';
import { FeatureTiles } from '../components/FeatureTiles';
import { PointsCard } from '../components/PointsCard';
import { SafetyNote } from '../components/SafetyNote';

/** Past this scroll offset the banner is mostly gone, and the header offers Help now instead. */
const BANNER_HIDDEN_OFFSET = 120;

export function HomeScreen({ dailyTask }: { dailyTask: ReactNode }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const stores = useStores();
  const [isBannerHidden, setIsBannerHidden] = useState(false);

  return (
    <Screen>
      <AppTitleBar>
        <IconButton icon={Settings} label={t('settings')} onPress={() => navigation.navigate('Settings')} />
        {isBannerHidden && <HelpIconButton />}
      </AppTitleBar>
      <ScrollBody
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIsBannerHidden(nativeEvent.contentOffset.y > BANNER_HIDDEN_OFFSET)}
      >
        <HelpBanner />
        <SafetyNote />
        <StorageNotice stores={listPersistentStores(stores)} />
        <PointsCard />
        {dailyTask}
        <FeatureTiles />
      </ScrollBody>
    </Screen>
  );
}
