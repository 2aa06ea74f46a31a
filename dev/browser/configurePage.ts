import { enableScreens } from 'react-native-screens';

import { emulateFontScale } from './fontScale';

/** Removes differences in rendering between a browser and a phone. */
export function configurePage(fontScale: number): void {
  // Off by default in a browser, which leaves inactive tabs attached and focusable.
  enableScreens();

  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none } textarea { field-sizing: content }';
  document.head.append(style);

  if (fontScale !== 1) emulateFontScale(fontScale);
}
