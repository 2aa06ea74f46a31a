import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Box } from '../../../components/Box';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { MAX_FONT_SCALE } from '../../../theme';

/** Help now skips the detail page, so the caution appears in the exercise. It never crowds out the step. */
export function PracticeCaution({ caution }: { caution: string }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Box maxHeight="28%" marginHorizontal="l" borderRadius="card" backgroundColor="gradientHighlight">
      <ScrollView tabIndex={0} persistentScrollbar>
        <Row alignItems="flex-start" gap="s" padding="m">
          {!isCompact && <Icon icon={Info} color="negative" size={20} />}
          <Text variant="caption" color="text" flex={1} maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
            {caution}
          </Text>
        </Row>
      </ScrollView>
    </Box>
  );
}
