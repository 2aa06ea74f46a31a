import type { DiaryEntryDraft } from '@leeward/core';
import { useReducer } from 'react';

export interface EntryDraftProps {
  draft: DiaryEntryDraft;
  onChange: (changes: Partial<DiaryEntryDraft>) => void;
}

function mergeChanges(draft: DiaryEntryDraft, changes: Partial<DiaryEntryDraft>): DiaryEntryDraft {
  return { ...draft, ...changes };
}

export function useEntryDraft(initialDraft: DiaryEntryDraft): [DiaryEntryDraft, EntryDraftProps['onChange']] {
  return useReducer(mergeChanges, initialDraft);
}
