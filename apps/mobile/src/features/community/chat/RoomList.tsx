import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { InvitationBanner } from '../components/InvitationBanner';
import { TopicList } from '../components/TopicList';
import { useRooms } from '../queries/rooms';

export function RoomList({ isMember }: { isMember: boolean }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const query = useRooms();

  return (
    <TopicList
      title={t('rooms')}
      banner={
        isMember ? (
          <Banner
            title={t('welcome.title')}
            titleVariant="heading"
            subtitle={t('welcome.body')}
            minHeight={148}
          />
        ) : (
          <InvitationBanner />
        )
      }
      query={query}
      onSelect={(roomId) => navigation.navigate('Room', { roomId })}
    />
  );
}
