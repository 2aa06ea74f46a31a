import type { ApiSchemas } from '@leeward/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Footprints from 'lucide-react-native/icons/footprints';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HELP_BUTTON_CLEARANCE } from '../../../components/HelpFloatingButton';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeading } from '../../../components/SectionHeading';
import type { Tone } from '../../../theme';

import { QueryStatus } from './QueryStatus';
import { StaleDataNotice } from './StaleDataNotice';

const BADGES_BY_TOPIC_ID: Record<string, { icon: LucideIcon; tone: Tone }> = {
  'small-wins': { icon: Sprout, tone: 'positive' },
  'hard-days': { icon: CloudRain, tone: 'info' },
  questions: { icon: CircleQuestionMark, tone: 'primary' },
  'what-helps': { icon: Lightbulb, tone: 'negative' },
  'family-and-friends': { icon: Users, tone: 'favourite' },
  lounge: { icon: Coffee, tone: 'negative' },
  'right-now': { icon: HandHeart, tone: 'favourite' },
  'practising-together': { icon: Footprints, tone: 'positive' },
  'night-owls': { icon: Moon, tone: 'primary' },
};

interface TopicListProps {
  title: string;
  banner: ReactNode;
  query: UseQueryResult<(ApiSchemas['Category'] | ApiSchemas['Room'])[]>;
  onSelect: (topicId: string) => void;
}

/** Lists the forum's categories or the chat's rooms. */
export function TopicList({ title, banner, query, onSelect }: TopicListProps): ReactNode {
  const { t } = useTranslation('community');
  return (
    <>
      {query.data && <StaleDataNotice query={query} />}
      <ScrollBody contentContainerStyle={{ paddingBottom: HELP_BUTTON_CLEARANCE }}>
        {query.data ? (
          <>
            {banner}
            <SectionHeading title={title} subtitle={t('peerSupport')} />
            <ListCard>
              {query.data.map(({ id, name, description }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={description}
                  leading={<IconBadge icon={MessageCircle} {...BADGES_BY_TOPIC_ID[id]} />}
                  onPress={() => onSelect(id)}
                />
              ))}
            </ListCard>
          </>
        ) : (
          <QueryStatus query={query} />
        )}
      </ScrollBody>
    </>
  );
}
