import { fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { SCALE_INSET } from '../components/LevelSlider';

import { settleAfter } from './renderApp';

/** The width on a 320 dp phone. */
const SLIDER_WIDTH = 254;

/** Taps the `LevelSlider` labelled `name` at the mark for `value`. */
export async function setSliderValue(name: string | RegExp, value: number): Promise<void> {
  const slider = screen.getByRole('adjustable', { name });
  await settleAfter(() => fireEvent(slider, 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } }));

  const [detector] = screen
    .UNSAFE_getAllByType(GestureDetector)
    .filter((candidate) => within(candidate).queryByRole('adjustable', { name }));
  const [, tapGesture] = detector.props.gesture.toGestureArray();
  const x = SCALE_INSET + (value / slider.props['aria-valuemax']) * (SLIDER_WIDTH - 2 * SCALE_INSET);
  await settleAfter(() => fireGestureHandler(tapGesture, [{ state: State.ACTIVE, x }]));
}
