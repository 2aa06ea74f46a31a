import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { HelpFloatingButton } from '../../../components/HelpFloatingButton';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useOptionalSession } from '../account/useOptionalSession';
import { RoomList } from '../chat/RoomList';
import { CommunityTitleBar } from '../components/CommunityTitleBar';
import { MemberProvider } from '../components/MemberProvider';
import { CategoryList } from '../forum/CategoryList';
import { ThreadList } from '../forum/ThreadList';

const SECTIONS = ['forum', 'chat'] as const;

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { isLoaded, session } = useOptionalSession();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('forum');
  const [categoryId, setCategoryId] = useState<string>();
  const memberSession = session?.profile.profileComplete ? session : null;
  const openComposer = (): void => navigation.navigate('NewThread', { categoryId });

  const forum = memberSession ? (
    <MemberProvider session={memberSession}>
      <ThreadList categoryId={categoryId} onSelectCategory={setCategoryId} onNewThread={openComposer} />
    </MemberProvider>
  ) : (
    <CategoryList onSelect={setCategoryId} />
  );

  return (
    <Screen>
      <CommunityTitleBar onNewThread={section === 'forum' ? openComposer : undefined} />
      <Box paddingHorizontal="l" paddingBottom="s">
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </Box>
      {isLoaded && (section === 'forum' ? forum : <RoomList isMember={memberSession !== null} />)}
      {!isCompact && <HelpFloatingButton />}
    </Screen>
  );
}
