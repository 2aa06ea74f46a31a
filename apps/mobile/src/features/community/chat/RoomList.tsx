import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { InvitationBanner } from '../components/InvitationBanner';
import { TopicList } from '../components/TopicList';
import { useRooms } from '../queries/rooms';

function WelcomeBanner(): ReactNode {
  const { t } = useTranslation('chat');
  // On a small screen it would push the rooms out of view.
  if (useIsCompact()) return null;
  return (
    <Banner title={t('welcome.title')} titleVariant="heading" subtitle={t('welcome.body')} minHeight={124} />
  );
}

export function RoomList({ isMember }: { isMember: boolean }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const query = useRooms();

  return (
    <TopicList
      title={t('rooms')}
      banner={isMember ? <WelcomeBanner /> : <InvitationBanner />}
      query={query}
      onSelect={(roomId) => navigation.navigate('Room', { roomId })}
    />
  );
}
