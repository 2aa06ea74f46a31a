import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpFlowContext } from '../providers/contexts';

import { IconButton } from './IconButton';

export function HelpIconButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (use(HelpFlowContext)) return null;

  return (
    <IconButton
      icon={LifeBuoy}
      color="primaryText"
      label={t('helpNow')}
      onPress={() => navigation.navigate('HelpNow')}
    />
  );
}
