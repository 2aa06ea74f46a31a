import type { ReactNode } from 'react';

import { useIsCompact } from '../hooks/useIsCompact';

import { FadeIn } from './FadeIn';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

/** The current line of an exercise, in large type. It scrolls when it does not fit. */
export function StepText({ text }: { text: string }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <ScrollBody key={text} contentContainerStyle={{ justifyContent: 'center' }}>
      <FadeIn durationMs={600}>
        <Text variant={isCompact ? 'heading' : 'display'} textAlign="center" paddingHorizontal="s">
          {text}
        </Text>
      </FadeIn>
    </ScrollBody>
  );
}
