import { defineConfig } from 'vitest/config';

/** Separate from the root configuration because these tests read the output of `expo export`. */
export default defineConfig({
  test: { root: import.meta.dirname, include: ['bundle.test.ts'], testTimeout: 60_000 },
});
