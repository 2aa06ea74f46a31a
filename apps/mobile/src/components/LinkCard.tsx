import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { type Tone, TONES } from '../theme';

import { Box } from './Box';
import { PressableCard } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Text } from './Text';

interface LinkCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  description: string;
  /** A short status, such as "3 steps". */
  status?: string;
  onPress: () => void;
}

/** Introduces a part of the app and opens it. */
export function LinkCard({ icon, tone, title, description, status, onPress }: LinkCardProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <PressableCard
      aria-label={status ? `${title}, ${status}` : title}
      accessibilityHint={description}
      onPress={onPress}
      gap="s"
    >
      <Row>
        {!hasLargeText && <IconBadge icon={icon} tone={tone} />}
        <Box flex={1}>
          <Text variant="cardTitle">{title}</Text>
          {status !== undefined && (
            <Text variant="overline" color={TONES[tone].foreground}>
              {status}
            </Text>
          )}
        </Box>
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </Row>
      <Text variant="caption">{description}</Text>
    </PressableCard>
  );
}
