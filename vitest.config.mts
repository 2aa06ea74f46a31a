import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/core/src/**/*.test.ts', 'scripts/**/*.test.ts', 'dev/**/*.test.ts'],
    // `npm run build` runs this one after it has made the bundles.
    exclude: ['**/node_modules/**', 'scripts/release/bundle.test.ts'],
    testTimeout: 60_000,
    setupFiles: ['packages/core/src/testing/setup.ts'],
  },
});
