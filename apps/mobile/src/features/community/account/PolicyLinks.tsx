import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLinkRow } from '../../../components/ExternalLinkRow';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { useLocale } from '../../../hooks/useSettings';
import { useServices } from '../../../providers/contexts';
import { ACTION_BADGE_SIZE, ActionRow } from '../components/ActionRow';

export function PolicyLinks(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const privacyPolicyUrl = useServices().communityApi.getPrivacyPolicyUrl(useLocale());

  return (
    <ListCard>
      <ActionRow
        icon={HeartHandshake}
        tone="favourite"
        title={t('guidelines.title')}
        onPress={() => navigation.navigate('Guidelines')}
      />
      <ExternalLinkRow
        url={privacyPolicyUrl}
        target={privacyPolicyUrl}
        title={t('privacyPolicy')}
        leading={<IconBadge icon={Lock} tone="info" size={ACTION_BADGE_SIZE} />}
      />
    </ListCard>
  );
}
