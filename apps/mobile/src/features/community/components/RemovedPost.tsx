import EyeOff from 'lucide-react-native/icons/eye-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TOUCH_TARGET } from '../../../theme';

/** Takes the place of a hidden or deleted post. Its children go at the end of the line. */
export function RemovedPost({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('community');
  return (
    <Row
      gap="s"
      minHeight={TOUCH_TARGET.regular}
      paddingHorizontal="l"
      borderRadius="card"
      borderWidth={1}
      borderStyle="dashed"
      borderColor="inputBorder"
    >
      <Icon icon={EyeOff} color="textMuted" size={18} />
      <Text variant="caption" flexGrow={1}>
        {t('removed')}
      </Text>
      {children}
    </Row>
  );
}
