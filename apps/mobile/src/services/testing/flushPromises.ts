/** Runs all pending promise callbacks, under real or fake timers. */
export function flushPromises(): Promise<void> {
  return jest.requireActual('node:timers/promises').setImmediate();
}
