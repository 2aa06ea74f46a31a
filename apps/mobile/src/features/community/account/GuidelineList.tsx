import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';

const GUIDELINES = [
  { key: 'kindness', icon: Heart, tone: 'favourite' },
  { key: 'experience', icon: MessageCircle, tone: 'primary' },
  { key: 'safety', icon: ShieldCheck, tone: 'positive' },
  { key: 'privacy', icon: Lock, tone: 'info' },
  { key: 'advertising', icon: MegaphoneOff, tone: 'negative' },
  { key: 'reporting', icon: Flag, tone: 'primary' },
] as const;

export function GuidelineList(): ReactNode {
  const { t } = useTranslation(['account', 'community']);
  return (
    <>
      <Notice message={t('community:peerSupport')} />
      <ListCard>
        {GUIDELINES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            title={t(`guidelines.${key}.title`)}
            subtitle={t(`guidelines.${key}.body`)}
            leading={<IconBadge icon={icon} tone={tone} />}
          />
        ))}
      </ListCard>
    </>
  );
}
