import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { PressableBox } from '../../../components/PressableBox';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TONES } from '../../../theme';

const BACKGROUNDS = { primary: 'controlTint', info: 'infoTint' } as const;

interface HighlightRowProps {
  icon: LucideIcon;
  tone: keyof typeof BACKGROUNDS;
  title: string;
  detail?: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A tinted one-line link above the threads. */
export function HighlightRow({
  icon,
  tone,
  title,
  detail,
  accessibilityLabel,
  onPress,
}: HighlightRowProps): ReactNode {
  const { foreground } = TONES[tone];
  return (
    <PressableBox
      aria-label={accessibilityLabel}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingHorizontal="l"
      paddingVertical="m"
      borderRadius="card"
      backgroundColor={BACKGROUNDS[tone]}
    >
      <Icon icon={icon} color={foreground} size={20} />
      <Row flex={1} flexWrap="wrap" justifyContent="space-between" rowGap="none">
        <Text variant="label" flexShrink={1}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="overline" color={foreground}>
            {detail}
          </Text>
        )}
      </Row>
      <Icon icon={ChevronRight} color="textMuted" size={20} />
    </PressableBox>
  );
}
