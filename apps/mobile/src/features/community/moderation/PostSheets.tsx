import type { PostTarget } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServerActionSheet } from '../components/ServerActionSheet';
import { useMember } from '../hooks/useMember';
import { useSetBlocked } from '../queries/blocks';
import { useRefreshPosts } from '../queries/posts';

export interface SelectedPost {
  target: PostTarget;
  authorId: string;
  authorName: string;
  isPinned?: boolean;
}

export interface PostSheetProps {
  post: SelectedPost;
  onClose: () => void;
}

export function DeletePostSheet({ post, onClose }: PostSheetProps): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const { api } = useMember();
  const refreshPosts = useRefreshPosts();
  return (
    <ServerActionSheet
      title={t('menu.deleteTitle')}
      message={t('menu.deleteBody')}
      confirmLabel={t('common:delete')}
      confirmation={t('menu.deleted')}
      action={() => api.deletePost(post.target).then(refreshPosts)}
      onClose={onClose}
    />
  );
}

export function BlockSheet({ post, onClose }: PostSheetProps): ReactNode {
  const { t } = useTranslation('community');
  const setBlocked = useSetBlocked();
  return (
    <ServerActionSheet
      title={t('menu.blockTitle', { name: post.authorName })}
      message={t('menu.blockBody')}
      confirmLabel={t('menu.blockConfirm')}
      confirmation={t('menu.blocked')}
      action={() => setBlocked(post.authorId, true)}
      onClose={onClose}
    />
  );
}

export function HidePostSheet({ post, onClose }: PostSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { api } = useMember();
  const refreshPosts = useRefreshPosts();
  return (
    <ServerActionSheet
      title={t('hideTitle')}
      message={t('hideBody')}
      confirmLabel={t('hide')}
      confirmation={t('hidden')}
      action={() => api.hidePost(post.target).then(refreshPosts)}
      onClose={onClose}
    />
  );
}
