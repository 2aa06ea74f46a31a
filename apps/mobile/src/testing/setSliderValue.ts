import Slider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { settleAfter } from './renderApp';

/** Taps the `LevelSlider` labelled `name` at `value`. */
export async function setSliderValue(name: string | RegExp, value: number): Promise<void> {
  const nativeSlider = within(screen.getByRole('adjustable', { name })).UNSAFE_getByType(Slider);
  await settleAfter(() => fireEvent(nativeSlider, 'slidingComplete', value));
}
