import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { type Tone, TONES } from '../theme';

import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice of several, `button` for an action without a selected state. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  tone?: Tone;
  /** A selected chip shows a check mark instead. */
  icon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  tone = 'primary',
  icon,
}: ChipProps): ReactNode {
  const { foreground, tint } = TONES[tone];
  const visibleIcon = isSelected ? Check : icon;

  return (
    <PressableBox
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="xs"
      maxWidth="100%"
      paddingHorizontal="m"
      paddingVertical="xs"
      borderRadius="banner"
      borderWidth={1}
      borderColor={isSelected ? foreground : 'border'}
      backgroundColor={isSelected ? tint : 'surface'}
    >
      {visibleIcon && <Icon icon={visibleIcon} color={foreground} size={16} />}
      <Text
        variant="bodyStrong"
        color={isSelected ? foreground : 'text'}
        flexShrink={1}
        paddingHorizontal="xxs"
      >
        {label}
      </Text>
    </PressableBox>
  );
}
