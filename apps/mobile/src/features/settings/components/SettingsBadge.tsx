import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconBadge } from '../../../components/IconBadge';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { Tone } from '../../../theme';

export function SettingsBadge(props: { icon: LucideIcon; tone?: Tone }): ReactNode {
  return useHasLargeText() ? null : <IconBadge size={36} {...props} />;
}
