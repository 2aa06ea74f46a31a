import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** A notice about a failed action, which the screen reader also announces. */
export function WarningNotice({ title, message }: { title?: string; message: string }): ReactNode {
  useAnnouncement(message);
  return <Notice tone="negative" icon={TriangleAlert} title={title} message={message} />;
}
