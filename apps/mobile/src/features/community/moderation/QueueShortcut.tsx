import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightRow } from '../components/HighlightRow';
import { useModerationQueue } from '../queries/moderationQueue';

export function QueueShortcut(): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { data: items = [], hasNextPage } = useModerationQueue();
  const detail =
    items.length > 0 ? t('waiting', { total: `${items.length}${hasNextPage ? '+' : ''}` }) : undefined;

  return (
    <HighlightRow
      icon={ShieldCheck}
      tone="info"
      title={t('queue')}
      detail={detail}
      accessibilityLabel={[t('queue'), detail].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ModerationQueue')}
    />
  );
}
