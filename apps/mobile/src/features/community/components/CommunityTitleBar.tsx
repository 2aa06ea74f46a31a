import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { TitleBar } from '../../../components/TitleBar';
import { useIsCompact } from '../../../hooks/useIsCompact';

/** Offers New thread when `onNewThread` is given. */
export function CommunityTitleBar({ onNewThread }: { onNewThread?: () => void }): ReactNode {
  const { t } = useTranslation(['community', 'account', 'common']);
  const navigation = useNavigation();
  const isCompact = useIsCompact();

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
          <Button variant="secondary" size="small" icon={Plus} label={t('newThread')} onPress={onNewThread} />
        )}
        <IconButton
          icon={CircleUserRound}
          label={t('account:title')}
          onPress={() => navigation.navigate('Account')}
        />
      </Row>
    </TitleBar>
  );
}
