import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FONT_SCALE } from '../theme';

import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Text } from './Text';

/** The bottom padding that lets a list's last item scroll clear of the button. */
export const HELP_BUTTON_CLEARANCE = 84;

export function HelpFloatingButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PressableBox
      aria-label={t('helpNow')}
      onPress={() => navigation.navigate('HelpNow')}
      position="absolute"
      right={16}
      bottom={16}
      flexDirection="row"
      alignItems="center"
      gap="s"
      height={52}
      paddingHorizontal="l"
      borderRadius="full"
      backgroundColor="primary"
      shadowColor="primary"
      shadowOpacity={0.4}
      shadowRadius={12}
      shadowOffset={{ width: 0, height: 4 }}
      elevation={6}
    >
      <Icon icon={LifeBuoy} color="onPrimary" />
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {t('helpNow')}
      </Text>
    </PressableBox>
  );
}
