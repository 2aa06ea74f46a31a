import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';

export function PeerSupportNote(): ReactNode {
  const { t } = useTranslation('community');
  return (
    <Text variant="caption" textAlign="center" paddingHorizontal="l">
      {t('peerSupport')}
    </Text>
  );
}
