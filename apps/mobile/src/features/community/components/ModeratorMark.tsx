import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

export function ModeratorMark(): ReactNode {
  const { t } = useTranslation('community');
  return (
    <Row gap="xxs">
      <Icon icon={ShieldCheck} color="primaryText" size={14} />
      <Text variant="tab" color="primaryText">
        {t('moderator')}
      </Text>
    </Row>
  );
}
