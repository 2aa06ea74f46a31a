import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../../components/Button';
import { HelpIconButton } from '../../../components/HelpIconButton';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { TitleBar } from '../../../components/TitleBar';
import { useIsCompact } from '../../../hooks/useIsCompact';

const MIN_WIDTH_FOR_ICON_AND_LABEL = 372;

/** Offers New thread when `onNewThread` is given, and Help now where a floating button would cover too much. */
export function CommunityTitleBar({ onNewThread }: { onNewThread?: () => void }): ReactNode {
  const { t } = useTranslation(['community', 'account', 'common']);
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { width, fontScale } = useWindowDimensions();

  return (
    <TitleBar title={t('common:tabs.community')}>
      <Row gap="xxs">
        {onNewThread && isCompact && (
          <IconButton
            icon={Plus}
            color="primaryText"
            backgroundColor="controlTint"
            label={t('newThread')}
            onPress={onNewThread}
          />
        )}
        {onNewThread && !isCompact && (
          <Button
            variant="secondary"
            size="small"
            icon={width / fontScale >= MIN_WIDTH_FOR_ICON_AND_LABEL ? Plus : undefined}
            label={t('newThread')}
            onPress={onNewThread}
          />
        )}
        <IconButton
          icon={CircleUserRound}
          label={t('account:title')}
          onPress={() => navigation.navigate('Account')}
        />
        {isCompact && <HelpIconButton />}
      </Row>
    </TitleBar>
  );
}
