import { type ReactNode, useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { Box } from './Box';
import { ListRow, type ListRowProps } from './ListRow';
import { PressableBox } from './PressableBox';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which makes a far larger target than the platform control. */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    Animated.timing(translateX, { toValue: thumbOffset, duration: 150, useNativeDriver: true }).start();
  }, [translateX, thumbOffset]);

  const track = (
    <Box padding="xxs" borderRadius="full" backgroundColor={isOn ? 'primary' : 'inputBorder'}>
      <Animated.View style={{ marginRight: THUMB_TRAVEL, transform: [{ translateX }] }}>
        <Box width={THUMB_SIZE} height={THUMB_SIZE} borderRadius="full" backgroundColor="onPrimary" />
      </Animated.View>
    </Box>
  );

  return (
    <PressableBox
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={track} />
    </PressableBox>
  );
}
