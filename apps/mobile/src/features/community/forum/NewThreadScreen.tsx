import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { MemberGate } from '../account/MemberGate';

import { ThreadComposer } from './ThreadComposer';
import { ThreadView } from './ThreadView';

/** Shows the posted thread on the same route, because navigating after a slow reply could close Help now. */
export function NewThreadScreen({ route }: StaticScreenProps<{ categoryId?: string }>): ReactNode {
  const [postedThreadId, setPostedThreadId] = useState<number>();
  return (
    <MemberGate>
      {postedThreadId === undefined ? (
        <ThreadComposer defaultCategoryId={route.params.categoryId} onSent={setPostedThreadId} />
      ) : (
        <ThreadView threadId={postedThreadId} />
      )}
    </MemberGate>
  );
}
