import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MemberGate } from '../account/MemberGate';

import { ThreadView } from './ThreadView';

export function ThreadScreen({ route }: StaticScreenProps<{ threadId: number }>): ReactNode {
  return (
    <MemberGate>
      <ThreadView threadId={route.params.threadId} />
    </MemberGate>
  );
}
