import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { NavigationBar } from '../../../components/NavigationBar';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { GRADIENTS } from '../../../theme';
import { SettingsBadge } from '../components/SettingsBadge';

const TOPICS = [
  { key: 'device', icon: Smartphone, tone: 'positive' },
  { key: 'sharing', icon: Share, tone: 'primary' },
  { key: 'community', icon: Users, tone: 'negative' },
  { key: 'content', icon: RefreshCw, tone: 'info' },
  { key: 'lock', icon: Lock, tone: 'primary' },
  { key: 'deletion', icon: Trash, tone: 'favourite' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <Screen>
      <NavigationBar title={t('privacy.title')} />
      <ScrollBody>
        <Banner
          gradient={GRADIENTS.ocean}
          titleVariant="heading"
          overline={t('privacy.summary')}
          title={t('privacy.headline')}
          minHeight={144}
          paddingBottom="xxl"
        />
        {TOPICS.map(({ key, icon, tone }) => (
          <Card key={key} gap="s">
            <Row>
              <SettingsBadge icon={icon} tone={tone} />
              <Text role="heading" variant="cardTitle" flex={1}>
                {t(`privacy.topics.${key}.title`)}
              </Text>
            </Row>
            <Text color="textMuted">{t(`privacy.topics.${key}.body`)}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
