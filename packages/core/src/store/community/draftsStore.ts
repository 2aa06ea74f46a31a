import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import {
  EMPTY_POST_CONTENT,
  getUnsentText,
  type PostContent,
  type PostDraft,
  postDraftSchema,
} from '../../domain/community';
import { createDocumentStore } from '../documentStore';
import type { ReadonlyStore } from '../persistentStore';
import type { StoreDependencies } from '../storeDependencies';

/** Keyed by `getDraftKey`. */
type Drafts = Record<string, PostDraft>;

export interface DraftsStore extends ReadonlyStore<Drafts> {
  /** Never rejects. */
  load: () => Promise<void>;
  editDraft: (key: string, changes: Partial<PostContent>) => Promise<void>;
  /** Removes a draft that was posted, and keeps any text typed in the meantime as a new draft. */
  completeDraft: (key: string, sentBody: string) => Promise<void>;
  deleteDraft: (key: string) => Promise<void>;
  deleteUserDrafts: (userId: string) => Promise<void>;
  clear: () => Promise<void>;
}

export function getDraftKey(userId: string, destination: string): string {
  return `${userId}/${destination}`;
}

/** The state changes before the write, because a text input displays it. A failed write loses no text. */
export function createDraftsStore({
  storage,
  createId,
}: Pick<StoreDependencies, 'storage' | 'createId'>): DraftsStore {
  const { setState, ...store } = createStore<Drafts>(() => ({}));
  const schema = z.record(z.string(), postDraftSchema);
  const document = createDocumentStore<Drafts>({
    storage,
    key: 'community/drafts',
    schema,
    defaultValue: {},
  });

  function updateDrafts(transform: (drafts: Drafts) => Drafts): Promise<void> {
    setState(transform, true);
    return document.update(transform);
  }

  function deleteDrafts(isMatch: (key: string) => boolean): Promise<void> {
    return updateDrafts((drafts) =>
      Object.fromEntries(Object.entries(drafts).filter(([key]) => !isMatch(key))),
    );
  }

  function editDraft(key: string, changes: Partial<PostDraft>): Promise<void> {
    const previous = store.getState()[key];
    // An emptied draft starts a new post. With the old key, the server would take the same words for a retry.
    const hasText = previous !== undefined && (previous.title !== '' || previous.body !== '');
    const idempotencyKey = hasText ? previous.idempotencyKey : createId();
    const draft = { ...EMPTY_POST_CONTENT, ...previous, idempotencyKey, ...changes };
    return updateDrafts((drafts) => ({ ...drafts, [key]: draft }));
  }

  const deleteDraft = (key: string): Promise<void> => deleteDrafts((candidate) => candidate === key);

  return {
    ...store,
    editDraft,
    deleteDraft,
    deleteUserDrafts: (userId) => deleteDrafts((key) => key.startsWith(getDraftKey(userId, ''))),
    completeDraft: (key, sentBody) => {
      const body = getUnsentText(store.getState()[key]?.body ?? '', sentBody);
      return body === '' ? deleteDraft(key) : editDraft(key, { body, idempotencyKey: createId() });
    },
    load: async () => {
      await document.load();
      await document.quarantineInvalidData().catch(() => undefined);
      setState(document.getState().value, true);
    },
    clear: () => {
      setState({}, true);
      return document.clear();
    },
  };
}
