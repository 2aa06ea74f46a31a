import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { TOUCH_TARGET } from '../theme';

import { Box } from './Box';
import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Row } from './Row';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  titleVariant?: 'label' | 'cardTitle' | 'heading';
  subtitle?: string;
  leading?: ReactNode;
  /** A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleVariant = 'label',
  subtitle,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row minHeight={TOUCH_TARGET.large} paddingVertical="m">
      {leading}
      <Box flex={1}>
        <Text variant={titleVariant}>{title}</Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Box>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="textMuted" size={20} />)}
    </Row>
  );
  if (!onPress) return content;

  return (
    <PressableBox aria-label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress}>
      {content}
    </PressableBox>
  );
}
