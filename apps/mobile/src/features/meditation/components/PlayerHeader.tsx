import type { Meditation } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { HelpIconButton } from '../../../components/HelpIconButton';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { TOUCH_TARGET } from '../../../theme';

import { DownloadButton } from './DownloadButton';

export function PlayerHeader({ meditation }: { meditation: Meditation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="none" minHeight={TOUCH_TARGET.large} paddingHorizontal="s">
      <IconButton icon={ChevronDown} color="text" label={t('close')} onPress={() => navigation.goBack()} />
      <Box flex={1} />
      <DownloadButton meditation={meditation} />
      <HelpIconButton />
    </Row>
  );
}
