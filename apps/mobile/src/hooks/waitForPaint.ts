/** Resolves after the next frame, so that a progress state is on screen before synchronous work starts. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
