import type { ReactNode } from 'react';

import { Box } from './Box';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  /** A short status at the end of the line, such as "2 of 6 read". */
  detail?: string;
}

export function SectionHeading({ title, subtitle, detail }: SectionHeadingProps): ReactNode {
  return (
    <Box marginTop="s">
      <Row justifyContent="space-between" flexWrap="wrap" rowGap="none">
        <Text role="heading" variant="cardTitle" flexShrink={1}>
          {title}
        </Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </Row>
      {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
    </Box>
  );
}
