const PLATFORMS = ['ios', 'android'];

/** Packages that ship untranspiled source or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'd3-',
  'uuid',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = {
  projects: PLATFORMS.map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
