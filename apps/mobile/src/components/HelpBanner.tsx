import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Box } from './Box';
import { Icon } from './Icon';
import { PressableBox } from './PressableBox';

export function HelpBanner(): ReactNode {
  const { t } = useTranslation(['common', 'home']);
  const navigation = useNavigation();

  return (
    <PressableBox aria-label={t('helpNow')} onPress={() => navigation.navigate('HelpNow')}>
      <Banner title={t('helpNow')} subtitle={t('home:helpSubtitle')} gap="s">
        <Box alignSelf="flex-start" marginLeft="xs" padding="m" borderRadius="full" backgroundColor="inverse">
          <Icon icon={ArrowRight} color="onInverse" size={24} />
        </Box>
      </Banner>
    </PressableBox>
  );
}
