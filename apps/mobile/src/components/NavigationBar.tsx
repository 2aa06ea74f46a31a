import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FONT_SCALE, TOUCH_TARGET } from '../theme';

import { Box } from './Box';
import { HelpIconButton } from './HelpIconButton';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface NavigationBarProps extends PropsWithChildren {
  title?: string;
  /** Takes the title's place, as the reader's progress bar does. */
  center?: ReactNode;
}

/** The header of a pushed screen: Back, a title, its children as actions, and Help now. */
export function NavigationBar({ title, center, children }: NavigationBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="none" minHeight={TOUCH_TARGET.large} paddingLeft="xs" paddingRight="s">
      <IconButton icon={ChevronLeft} color="text" label={t('back')} onPress={() => navigation.goBack()} />
      <Box flex={1} paddingHorizontal="xs">
        {title !== undefined && (
          <Text
            role="heading"
            variant="cardTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          >
            {title}
          </Text>
        )}
        {center}
      </Box>
      {children}
      <HelpIconButton />
    </Row>
  );
}
