import { formatDate, isMuteActive } from '@leeward/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { FieldError } from '../../../components/FieldError';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useLocale } from '../../../hooks/useSettings';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useMember } from '../hooks/useMember';

import { CrisisSheet } from './CrisisSheet';
import type { PostComposer } from './usePostComposer';

/** Whatever a composer has to tell its author: a mute, a refusal, an unsaved draft or crisis resources. */
export function ComposerFeedback({ composer }: { composer: PostComposer }): ReactNode {
  const { t } = useTranslation('community');
  const locale = useLocale();
  const isCompact = useIsCompact();
  const nowMs = useCurrentTime();
  const { mutedUntil } = useMember().profile;
  const { errorMessage, isDraftSaved, crisisPrompt } = composer;

  return (
    <>
      {errorMessage !== undefined && (
        <Box
          role="alert"
          gap="xxs"
          paddingHorizontal="m"
          paddingVertical="s"
          borderRadius="button"
          backgroundColor="dangerTint"
        >
          <FieldError message={errorMessage} />
          {isDraftSaved && !isCompact && <Text variant="caption">{t('composer.draftKept')}</Text>}
        </Box>
      )}
      {errorMessage === undefined && isMuteActive(mutedUntil, nowMs) && (
        <Tag
          tone="negative"
          icon={Clock}
          label={t('errors.muted', { date: formatDate(new Date(mutedUntil), 'dateAndTime', locale) })}
        />
      )}
      {!isDraftSaved && <FieldError message={t('composer.draftNotSaved')} />}
      {crisisPrompt && <CrisisSheet {...crisisPrompt} />}
    </>
  );
}
