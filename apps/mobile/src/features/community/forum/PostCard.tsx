import { collapseBlankLines, type Thread, type ThreadReply } from '@leeward/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MAX_FONT_SCALE } from '../../../theme';
import { AuthorLine } from '../components/AuthorLine';
import { RemovedPost } from '../components/RemovedPost';

/** The full text of a thread or a reply, as plain text. */
export function PostCard({
  post,
  onOpenMenu,
}: {
  post: Thread | ThreadReply;
  onOpenMenu: () => void;
}): ReactNode {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  const isThread = 'title' in post;
  if (post.hidden) return <RemovedPost />;

  return (
    <Card gap="xs" paddingTop="s" paddingRight="xs">
      <AuthorLine post={post}>
        <IconButton
          icon={Ellipsis}
          label={t('menu.open', { name: post.authorName })}
          isDisabled={!isOnline}
          onPress={onOpenMenu}
        />
      </AuthorLine>
      <Box gap="s" paddingRight="m">
        {isThread && (
          <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.body}>
            {post.title}
          </Text>
        )}
        <Text variant={isThread ? 'article' : 'body'} selectable>
          {collapseBlankLines(post.body)}
        </Text>
      </Box>
    </Card>
  );
}
