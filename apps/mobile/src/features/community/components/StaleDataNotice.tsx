import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { MAX_FONT_SCALE } from '../../../theme';
import { useIsUnreachable } from '../hooks/useIsUnreachable';

import type { QueryProgress } from './QueryStatus';

/** Stays above data that could not be refreshed. Renders nothing otherwise. */
export function StaleDataNotice({
  query: { error, isFetching, refetch },
}: {
  query: QueryProgress;
}): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const isCompact = useIsCompact();
  const isUnreachable = useIsUnreachable(error);
  if (!isUnreachable && !error) return null;

  return (
    <Row
      role="alert"
      marginHorizontal="l"
      marginBottom="s"
      padding="xs"
      paddingLeft="l"
      borderRadius="card"
      backgroundColor="negativeTint"
    >
      <Icon icon={isUnreachable ? WifiOff : CircleAlert} color="negative" size={20} />
      <Box flex={1} paddingVertical="xs">
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
          {t(isUnreachable ? 'offline.title' : 'loadFailed')}
        </Text>
        {!isCompact && <Text variant="caption">{t('offline.cached')}</Text>}
      </Box>
      <IconButton
        icon={RotateCw}
        color="negative"
        label={t('common:retry')}
        isDisabled={isFetching}
        onPress={() => void refetch()}
      />
    </Row>
  );
}
