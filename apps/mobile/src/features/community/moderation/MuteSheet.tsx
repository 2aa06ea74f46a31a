import { MAX_MUTE_DAYS, parseMuteDays } from '@leeward/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { ActionError } from '../components/ActionError';
import { useMember } from '../hooks/useMember';
import { useServerAction } from '../hooks/useServerAction';
import { useRefreshPosts } from '../queries/posts';

import type { PostSheetProps } from './PostSheets';

const SUGGESTED_DAY_COUNTS = [1, 7, 30];

export function MuteSheet({ post, onClose }: PostSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { api } = useMember();
  const refreshPosts = useRefreshPosts();
  const [daysText, setDaysText] = useState('1');
  const dayCount = parseMuteDays(daysText);
  const muting = useServerAction(
    (days: number) => api.muteAuthor({ ...post.target, days }).then(refreshPosts),
    { confirmation: t('muted'), onSuccess: onClose },
  );

  return (
    <Sheet title={t('muteTitle', { name: post.authorName })} onClose={onClose}>
      <Text>{t('muteBody')}</Text>
      <ChipGroup>
        {SUGGESTED_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={t('dayCount', { count })}
            isSelected={count === dayCount}
            onPress={() => setDaysText(String(count))}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('muteDays')}
        value={daysText}
        onChangeText={setDaysText}
        inputMode="numeric"
        selectTextOnFocus
        error={dayCount === null ? t('muteDaysInvalid', { max: MAX_MUTE_DAYS }) : undefined}
      />
      <ActionError message={muting.errorMessage} />
      <Button
        variant="danger"
        label={dayCount === null ? t('mute') : t('muteConfirm', { count: dayCount })}
        isDisabled={dayCount === null}
        isBusy={muting.isBusy}
        onPress={() => dayCount !== null && muting.run(dayCount)}
      />
    </Sheet>
  );
}
