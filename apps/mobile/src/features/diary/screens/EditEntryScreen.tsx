import { type DiaryEntryKey, findEntry } from '@leeward/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useStores } from '../../../providers/contexts';
import { MissingEntry } from '../components/MissingEntry';
import { EntryEditor } from '../entry/EntryEditor';

export function EditEntryScreen({ route }: StaticScreenProps<DiaryEntryKey>): ReactNode {
  const { diary } = useStores();
  // Read once, so that the form stays visible while the screen closes after a move or a deletion.
  const [entry] = useState(() => findEntry(diary.getState().months, route.params));
  return entry ? <EntryEditor entry={entry} /> : <MissingEntry />;
}
