import { findFirstUnreadChapter, groupChapters, isChapterRead } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { HELP_BUTTON_CLEARANCE, HelpFloatingButton } from '../../../components/HelpFloatingButton';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeading } from '../../../components/SectionHeading';
import { StatusView } from '../../../components/StatusView';
import { StorageNotice } from '../../../components/StorageNotice';
import { TitleBar } from '../../../components/TitleBar';
import { useContent } from '../../../content/useContent';
import { useStores } from '../../../providers/contexts';
import { ChapterRow } from '../components/ChapterRow';
import { ReadNextBanner } from '../components/ReadNextBanner';

export function KnowledgeScreen(): ReactNode {
  const { t } = useTranslation(['knowledge', 'common']);
  const navigation = useNavigation();
  const stores = useStores();
  const progress = useStore(stores.progress).value;
  const { chapters } = useContent();

  return (
    <Screen>
      <TitleBar title={t('common:tabs.knowledge')}>
        <IconButton
          icon={Search}
          label={t('search.label')}
          onPress={() => navigation.navigate('ChapterSearch')}
        />
      </TitleBar>
      <ScrollBody contentContainerStyle={{ paddingBottom: HELP_BUTTON_CLEARANCE }}>
        <StorageNotice stores={[stores.progress]} />
        {chapters.length > 0 ? (
          <ReadNextBanner chapter={findFirstUnreadChapter(chapters, progress)} />
        ) : (
          <StatusView title={t('emptyTitle')} message={t('emptyBody')} />
        )}
        {groupChapters(chapters).map((section) => (
          <Fragment key={section.group}>
            <SectionHeading
              title={t(`groups.${section.group}`)}
              detail={t('groupProgress', {
                count: section.chapters.filter(({ id }) => isChapterRead(progress, id)).length,
                total: section.chapters.length,
              })}
            />
            <ListCard>
              {section.chapters.map((chapter) => (
                <ChapterRow key={chapter.id} chapter={chapter} isRead={isChapterRead(progress, chapter.id)} />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScrollBody>
      <HelpFloatingButton />
    </Screen>
  );
}
