import type { Locator } from '@playwright/test';

/** The distance from either edge of a `LevelSlider` to the end of its scale. */
const SCALE_INSET = 15;

/** Taps `slider` at `fraction` of its scale, from 0 to 1. */
export async function tapSlider(slider: Locator, fraction: number): Promise<void> {
  const bounds = await slider.boundingBox();
  if (!bounds) throw new Error('slider has no bounding box, because it is not visible.');
  const x = SCALE_INSET + fraction * (bounds.width - 2 * SCALE_INSET);
  await slider.tap({ position: { x, y: bounds.height / 2 } });
}
