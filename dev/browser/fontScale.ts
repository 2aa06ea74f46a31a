import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web does not forward the scaling props to the DOM, so they are read from React's tree. */
function findMaximumScale(element: Element): number | undefined {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber).return : null;

  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return undefined;
}

function applyMaximumScales(fontScale: number): void {
  for (const element of document.body.querySelectorAll<HTMLElement>('[dir], span, input, textarea')) {
    const maximumScale = findMaximumScale(element);
    if (maximumScale !== undefined) {
      element.style.setProperty('text-size-adjust', `${Math.min(fontScale, maximumScale) * 100}%`);
    }
  }
}

/**
 * Scales font sizes and line heights but no other length, as a phone's text size setting does.
 * Chromium applies `text-size-adjust` only under mobile emulation.
 */
export function emulateFontScale(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = `body { text-size-adjust: ${fontScale * 100}% } svg { text-size-adjust: 100% }`;
  document.head.append(style);
  new MutationObserver(() => applyMaximumScales(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });

  // react-native-web resets `fontScale` to 1 on every resize.
  const overrideDimensions = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);
}
