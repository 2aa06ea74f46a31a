import { formatDate, getPostAge, type Post } from '@leeward/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../hooks/useSettings';
import { useCurrentTime } from '../hooks/useCurrentTime';

import { Avatar } from './Avatar';
import { ModeratorMark } from './ModeratorMark';

interface AuthorLineProps extends PropsWithChildren {
  post: Pick<Post, 'authorName' | 'createdAt'> & Partial<Pick<Post, 'authorIsModerator'>>;
}

function useAgeLabel(createdAt: string): string {
  const { t } = useTranslation('community');
  const locale = useLocale();
  const age = getPostAge(createdAt, useCurrentTime());
  if (age === 'overAWeek') return formatDate(new Date(createdAt), 'medium', locale);
  return age === 'justNow' ? t('age.justNow') : t(`age.${age.unit}`, { count: age.count });
}

/** Who wrote a post, and when. Its children go at the end of the line. */
export function AuthorLine({ post, children }: AuthorLineProps): ReactNode {
  const ageLabel = useAgeLabel(post.createdAt);
  return (
    <Row gap="s">
      <Avatar name={post.authorName ?? ''} />
      <Row flex={1} flexWrap="wrap" columnGap="s" rowGap="none">
        <Text variant="bodyStrong" numberOfLines={1} flexShrink={1}>
          {post.authorName}
        </Text>
        {post.authorIsModerator && <ModeratorMark />}
        <Text variant="caption">{ageLabel}</Text>
      </Row>
      {children}
    </Row>
  );
}
