import { findLengthViolation } from '@leeward/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { ComposerFeedback } from '../composer/ComposerFeedback';
import { usePostComposer } from '../composer/usePostComposer';
import { useCategories } from '../queries/categories';
import { useCreateThread } from '../queries/threads';

import { ThreadFields } from './ThreadFields';

function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation('community');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash2} label={t('composer.discard')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('composer.discardTitle')}
          message={t('composer.discardBody')}
          confirmLabel={t('composer.discard')}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface ThreadComposerProps {
  /** Applies until the author chooses a category. */
  defaultCategoryId: string | undefined;
  onSent: (threadId: number) => void;
}

export function ThreadComposer({ defaultCategoryId, onSent }: ThreadComposerProps): ReactNode {
  const { t } = useTranslation('community');
  const categoriesQuery = useCategories();
  const createThread = useCreateThread();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const composer = usePostComposer({
    kind: 'thread',
    sendPost: (draft) => createThread({ ...draft, categoryId: draft.categoryId ?? defaultCategoryId ?? '' }),
    onSent,
  });
  const { title, body } = composer.content;
  const categoryId = composer.content.categoryId ?? defaultCategoryId;

  function submitForm(): void {
    // Without the keyboard, every field's error is in view.
    Keyboard.dismiss();
    setWasSubmitted(true);
    if (categoryId && !findLengthViolation('title', title) && !findLengthViolation('thread', body)) {
      composer.submitPost();
    }
  }

  function discardDraft(): void {
    setWasSubmitted(false);
    composer.discardDraft();
  }

  return (
    <Screen>
      <NavigationBar title={t('newThread')}>
        {(title !== '' || body !== '') && <DiscardDraftButton onDiscard={discardDraft} />}
      </NavigationBar>
      {!categoriesQuery.data && <StaleDataNotice query={categoriesQuery} />}
      <ThreadFields composer={composer} categoryId={categoryId} wasSubmitted={wasSubmitted} />
      <ActionBar>
        <ComposerFeedback composer={composer} />
        <Button label={t('composer.post')} isBusy={composer.isSending} onPress={submitForm} />
      </ActionBar>
    </Screen>
  );
}
