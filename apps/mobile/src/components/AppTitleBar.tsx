import Waves from 'lucide-react-native/icons/waves';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from './Box';
import { Icon } from './Icon';
import { TitleBar } from './TitleBar';

/** The header with the app's logo and name. Its children are its actions. */
export function AppTitleBar({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const logo = (
    <Box marginRight="s">
      <Icon icon={Waves} color="primaryText" size={28} />
    </Box>
  );

  return (
    <TitleBar title={t('appName')} leading={logo}>
      {children}
    </TitleBar>
  );
}
