import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import Users from 'lucide-react-native/icons/users';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { useContent } from '../../../content/useContent';

const SCRIPT_ICONS: Partial<Record<string, LucideIcon>> = { night: Moon, public: Users };

/** Starts the default talk-down, or one of the others, in a single tap each. */
export function TalkDownOptions(): ReactNode {
  const { t } = useTranslation(['help', 'common']);
  const navigation = useNavigation();
  const otherScripts = useContent().talkDownScripts.slice(1);

  return (
    <>
      <Banner title={t('talkDown')} subtitle={t('talkDownSubtitle')}>
        <Row flexWrap="wrap" gap="s" marginTop="xs">
          <Button
            variant="inverse"
            size="large"
            flexGrow={3}
            icon={Play}
            isIconFilled
            label={t('common:start')}
            onPress={() => navigation.navigate('TalkDown', {})}
          />
          <Button
            variant="shaded"
            size="large"
            flexGrow={1}
            icon={VolumeX}
            label={t('readSilently')}
            onPress={() => navigation.navigate('TalkDown', { isSilent: true })}
          />
        </Row>
      </Banner>
      <Row flexWrap="wrap">
        {otherScripts.map(({ id, title }) => (
          <Button
            key={id}
            variant="secondary"
            size="large"
            flexGrow={1}
            icon={SCRIPT_ICONS[id] ?? Play}
            label={title}
            onPress={() => navigation.navigate('TalkDown', { scriptId: id })}
          />
        ))}
      </Row>
    </>
  );
}
