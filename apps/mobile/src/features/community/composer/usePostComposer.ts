import {
  containsCrisisLanguage,
  EMPTY_POST_CONTENT,
  getDraftKey,
  type PostContent,
  type PostDraft,
  type PostKind,
} from '@leeward/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStores } from '../../../providers/contexts';
import { hasErrorCode } from '../hooks/useDescribeError';
import { useMember } from '../hooks/useMember';
import { useServerAction } from '../hooks/useServerAction';
import { useShowConfirmation } from '../hooks/useShowConfirmation';

import type { CrisisSheetProps } from './CrisisSheet';

/** Far above any post's limit, so that a long paste gets an error instead of being cut, yet its draft can be stored. */
export const MAX_DRAFT_LENGTH = 50_000;

interface PostComposerOptions {
  kind: PostKind;
  /** The thread or room that the post goes to. Each has its own draft. */
  parentId?: string | number;
  /** Returns false to stop the send. It runs after the crisis check, which applies to an incomplete post too. */
  validateDraft?: (content: PostContent) => boolean;
  sendPost: (draft: PostDraft) => Promise<{ id: number }>;
  onSent: (postId: number) => void;
}

export interface PostComposer {
  content: PostContent;
  editContent: (changes: Partial<PostContent>) => void;
  discardDraft: () => void;
  /** Sends the draft, unless crisis resources must be shown first. */
  submitPost: () => void;
  isSending: boolean;
  errorMessage: string | undefined;
  isDraftSaved: boolean;
  /** Set while the crisis resources are shown. */
  crisisPrompt: CrisisSheetProps | null;
}

function useAwardPostPoints(): (refId: string) => Promise<void> {
  const { t } = useTranslation();
  const { points } = useStores();
  const showConfirmation = useShowConfirmation();
  return async (refId) => {
    try {
      const count = await points.awardPoints('post', refId);
      if (count > 0) showConfirmation({ kind: 'award', message: t('pointsEarned', { count }) });
    } catch {
      showConfirmation({ kind: 'error', message: t('pointsNotSaved') });
    }
  };
}

/** Returns the text that replaces "You're offline" once the phone has reconnected after `error`. */
function useReconnectionMessage(error: Error | null): string | undefined {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  const [errorWhileOffline, setErrorWhileOffline] = useState<Error | null>(null);
  if (!isOnline && error !== errorWhileOffline) setErrorWhileOffline(error);
  const hasReconnected = isOnline && error === errorWhileOffline;
  return hasReconnected && hasErrorCode(error, 'offline') ? t('composer.reconnected') : undefined;
}

/** The draft, the crisis check, sending and points, for a thread, a reply or a message. */
export function usePostComposer({
  kind,
  parentId = 'new',
  validateDraft = () => true,
  sendPost,
  onSent,
}: PostComposerOptions): PostComposer {
  const { drafts } = useStores().community;
  const draftKey = getDraftKey(useMember().profile.userId, `${kind}/${parentId}`);
  const draft = useStore(drafts, (state) => state[draftKey]);
  const content = draft ?? EMPTY_POST_CONTENT;
  const awardPoints = useAwardPostPoints();
  const [isDraftSaved, setIsDraftSaved] = useState(true);
  const [isCrisisPromptOpen, setIsCrisisPromptOpen] = useState(false);

  function trackDraftWrite(write: Promise<void>): void {
    write.then(
      () => setIsDraftSaved(true),
      () => setIsDraftSaved(false),
    );
  }

  const sending = useServerAction(async (sentDraft: PostDraft) => {
    const { id } = await sendPost(sentDraft);
    trackDraftWrite(drafts.completeDraft(draftKey, sentDraft.body));
    onSent(id);
    await awardPoints(`${kind}:${id}`);
  });

  const reconnectionMessage = useReconnectionMessage(sending.error);

  function sendDraft(): void {
    setIsCrisisPromptOpen(false);
    if (validateDraft(content) && draft) sending.run(draft);
  }

  function submitPost(): void {
    if ([content.title, content.body].some((text) => containsCrisisLanguage(text))) {
      Keyboard.dismiss();
      setIsCrisisPromptOpen(true);
    } else {
      sendDraft();
    }
  }

  return {
    content,
    editContent: (changes) => {
      sending.clearError();
      trackDraftWrite(drafts.editDraft(draftKey, changes));
    },
    discardDraft: () => {
      sending.clearError();
      trackDraftWrite(drafts.deleteDraft(draftKey));
    },
    submitPost,
    isSending: sending.isBusy,
    errorMessage: reconnectionMessage ?? sending.errorMessage,
    isDraftSaved,
    crisisPrompt: isCrisisPromptOpen
      ? { onSend: sendDraft, onClose: () => setIsCrisisPromptOpen(false) }
      : null,
  };
}
