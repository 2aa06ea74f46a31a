import { type BreathingSettings, DEFAULT_BREATHING_SETTINGS, isGentlePattern } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Feather from 'lucide-react-native/icons/feather';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useDescribePattern } from '../../../hooks/useDescribePattern';
import { useStores } from '../../../providers/contexts';

export function QuickBreathingCard(): ReactNode {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const describePattern = useDescribePattern();
  const { lastUsed } = useStore(useStores().breathing).value;
  const gentleSettings = { ...DEFAULT_BREATHING_SETTINGS, voice: lastUsed.voice };

  function startSession(settings: BreathingSettings): void {
    navigation.navigate('BreathingSession', { settings, isAcute: true });
  }

  return (
    <ListCard>
      <ListRow
        title={t('quickBreathing')}
        titleVariant="heading"
        subtitle={describePattern(lastUsed)}
        leading={<IconBadge icon={Wind} tone="info" />}
        onPress={() => startSession(lastUsed)}
      />
      {!isGentlePattern(lastUsed) && (
        <ListRow
          title={t('gentleBreathing')}
          subtitle={describePattern(gentleSettings)}
          leading={<IconBadge icon={Feather} tone="positive" />}
          onPress={() => startSession(gentleSettings)}
        />
      )}
    </ListCard>
  );
}
