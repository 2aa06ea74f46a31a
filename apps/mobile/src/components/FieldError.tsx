import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Row gap="xs">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="caption" color="danger" flexShrink={1}>
        {message}
      </Text>
    </Row>
  );
}
