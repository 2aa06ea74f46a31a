import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { Tone } from '../../../theme';

export const ACTION_BADGE_SIZE = 36;

interface ActionRowProps {
  title: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

export function ActionRow({ icon, tone, ...rowProps }: ActionRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const badge = <IconBadge icon={icon} tone={tone} size={ACTION_BADGE_SIZE} />;
  return <ListRow {...rowProps} leading={!hasLargeText && badge} />;
}
