import type { Locator } from '@playwright/test';

/** The distance from either edge of a `LevelSlider` to the end of its scale. */
const SCALE_INSET = 15;
const SWIPE_STEP_COUNT = 10;

async function getBounds(slider: Locator): Promise<{ x: number; y: number; width: number; height: number }> {
  const bounds = await slider.boundingBox();
  if (!bounds) throw new Error('slider has no bounding box, because it is not visible.');
  return bounds;
}

/** Taps `slider` at `fraction` of its scale, from 0 to 1. */
export async function tapSlider(slider: Locator, fraction: number): Promise<void> {
  const bounds = await getBounds(slider);
  const x = SCALE_INSET + fraction * (bounds.width - 2 * SCALE_INSET);
  await slider.tap({ position: { x, y: bounds.height / 2 } });
}

/** Moves one finger by `offset`. Playwright's own touchscreen can only tap. */
export async function swipeFromSliderCenter(
  slider: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  const { x, y, width, height } = await getBounds(slider);
  const session = await slider.page().context().newCDPSession(slider.page());
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex += 1) {
    const fraction = stepIndex / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + fraction * offset.x, y: y + height / 2 + fraction * offset.y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
