import type { ReportReason } from '@leeward/core';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleX from 'lucide-react-native/icons/message-circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '../../../theme';

export const REASON_BADGES: Record<ReportReason, { icon: LucideIcon; tone: Tone }> = {
  harm: { icon: TriangleAlert, tone: 'danger' },
  spam: { icon: Megaphone, tone: 'negative' },
  abuse: { icon: MessageCircleX, tone: 'favourite' },
  other: { icon: Flag, tone: 'info' },
};
