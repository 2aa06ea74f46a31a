import { findLengthViolation, type PostContent } from '@leeward/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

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
  const scrollRef = useRef<ScrollView>(null);
  const getCategoryId = (content: PostContent): string | undefined => content.categoryId ?? defaultCategoryId;

  function validateDraft(content: PostContent): boolean {
    Keyboard.dismiss();
    setWasSubmitted(true);
    if (getCategoryId(content) === undefined || findLengthViolation('title', content.title)) {
      scrollRef.current?.scrollTo({ y: 0 });
      return false;
    }
    return !findLengthViolation('thread', content.body);
  }

  const composer = usePostComposer({
    kind: 'thread',
    validateDraft,
    sendPost: (draft) => createThread({ ...draft, categoryId: getCategoryId(draft) ?? '' }),
    onSent,
  });
  const { title, body } = composer.content;

  function discardDraft(): void {
    setWasSubmitted(false);
    composer.discardDraft();
  }

  return (
    <Screen>
      <NavigationBar title={t('newThread')}>
        {(title !== '' || body !== '') && !composer.isSending && (
          <DiscardDraftButton onDiscard={discardDraft} />
        )}
      </NavigationBar>
      {!categoriesQuery.data && <StaleDataNotice query={categoriesQuery} />}
      <ThreadFields
        composer={composer}
        categoryId={getCategoryId(composer.content)}
        scrollRef={scrollRef}
        wasSubmitted={wasSubmitted}
      />
      <ActionBar>
        <ComposerFeedback composer={composer} />
        <Button label={t('composer.post')} isBusy={composer.isSending} onPress={composer.submitPost} />
      </ActionBar>
    </Screen>
  );
}
