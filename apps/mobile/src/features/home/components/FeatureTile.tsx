import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { PressableCard } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import type { Tone } from '../../../theme';

interface FeatureTileProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  status: string;
  onPress: () => void;
}

export function FeatureTile({ icon, tone, title, status, onPress }: FeatureTileProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <PressableCard
      aria-label={title}
      accessibilityHint={status}
      onPress={onPress}
      flexBasis={isCompact ? '45%' : '30%'}
      flexGrow={1}
      alignItems="center"
      paddingHorizontal="xs"
      paddingTop="m"
      paddingBottom="s"
    >
      <IconBadge icon={icon} tone={tone} size={36} />
      <Text variant="bodyStrong" textAlign="center" marginTop="xxs">
        {title}
      </Text>
      <Text variant="caption" textAlign="center">
        {status}
      </Text>
    </PressableCard>
  );
}
