import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { type ColorName, TOUCH_TARGET } from '../theme';

import { Icon } from './Icon';
import { PressableBox } from './PressableBox';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  size?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textMuted',
  backgroundColor,
  size = TOUCH_TARGET.regular,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <PressableBox
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      width={size}
      height={size}
      borderRadius="full"
      backgroundColor={backgroundColor}
      alignItems="center"
      justifyContent="center"
    >
      <Icon icon={icon} color={color} size={24} isFilled={isFilled} />
    </PressableBox>
  );
}
