import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

import { Box } from './Box';
import { Card } from './Card';

/** A card that draws a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card paddingVertical="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Box key={child.key} borderTopWidth={index === 0 ? 0 : 1} borderColor="border">
            {child}
          </Box>
        ))}
    </Card>
  );
}
