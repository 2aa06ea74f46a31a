import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { HELP_BUTTON_CLEARANCE } from '../../../components/HelpFloatingButton';
import { StatusView } from '../../../components/StatusView';
import { QueryList } from '../components/QueryList';
import { useMember } from '../hooks/useMember';
import { QueueShortcut } from '../moderation/QueueShortcut';
import { useRefreshPostsOnFocus } from '../queries/posts';
import { useThreads } from '../queries/threads';

import { CategoryChips } from './CategoryChips';
import { ThreadCard } from './ThreadCard';

interface ThreadListProps {
  /** Undefined lists the threads of all categories. */
  categoryId: string | undefined;
  onSelectCategory: (categoryId: string | undefined) => void;
  onNewThread: () => void;
}

export function ThreadList({ categoryId, onSelectCategory, onNewThread }: ThreadListProps): ReactNode {
  const { t } = useTranslation('community');
  const { profile } = useMember();
  const query = useThreads(categoryId);
  useRefreshPostsOnFocus();

  return (
    <>
      <Box paddingHorizontal="l" paddingTop="xs" paddingBottom="s">
        <ChipGroup isScrollable>
          <Chip
            role="radio"
            label={t('allCategories')}
            isSelected={categoryId === undefined}
            onPress={() => onSelectCategory(undefined)}
          />
          <CategoryChips selectedId={categoryId} onSelect={onSelectCategory} />
        </ChipGroup>
      </Box>
      <QueryList
        key={categoryId}
        query={query}
        getKey={({ id }) => id}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        header={profile.role === 'moderator' && <QueueShortcut />}
        emptyState={
          <StatusView title={t('noThreads.title')} message={t('noThreads.body')}>
            <Button label={t('noThreads.action')} onPress={onNewThread} />
          </StatusView>
        }
        bottomPadding={HELP_BUTTON_CLEARANCE}
      />
    </>
  );
}
