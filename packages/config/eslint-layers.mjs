import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_SOURCE = 'apps/mobile/src';
const FEATURES = `${APP_SOURCE}/features`;
const SHARED_DIRECTORIES = ['components', 'content', 'hooks', 'providers', 'services', 'theme'];

const BARREL_IMPORTS = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/figtree',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path; Metro bundles the whole barrel.',
}));

const ZOD_MAIN_ENTRY = { name: 'zod', message: 'Import zod/v3; see docs/adr/0003-zod-entry-point.md.' };

const DEVICE_MODULES = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
  ],
  message: 'Only services/ imports a device module.',
};

const PLATFORM_MODULES = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@react-native*/*'],
  message: 'packages/core is platform-free.',
};

/**
 * Enforces the import directions that docs/architecture.md describes.
 *
 * @param {string} rootDirectory Absolute path of the repository.
 * @param {string[]} testFiles Globs of the test files, which may cross layers.
 * @returns {import('eslint').Linter.Config[]}
 */
export function createLayerConfigs(rootDirectory, testFiles) {
  const featureZones = readdirSync(path.join(rootDirectory, FEATURES)).map((feature) => ({
    target: `${FEATURES}/${feature}`,
    from: FEATURES,
    except: [`./${feature}`],
    message: 'A feature does not import another feature.',
  }));
  const zones = [
    ...featureZones,
    { target: ['apps', 'packages'], from: 'dev', message: 'Production source never imports dev/.' },
    { target: 'packages/core', from: 'apps', message: 'packages/core imports nothing from the app.' },
    {
      target: SHARED_DIRECTORIES.map((directory) => `${APP_SOURCE}/${directory}`),
      from: FEATURES,
      message: 'Shared code does not import a feature.',
    },
  ];
  const restrictImports = (patterns) => ({
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [...BARREL_IMPORTS, ZOD_MAIN_ENTRY], patterns },
    ],
  });

  return [
    {
      files: ['apps/**', 'packages/core/**'],
      ignores: testFiles,
      rules: {
        ...restrictImports([]),
        'import-x/no-restricted-paths': ['error', { basePath: rootDirectory, zones }],
      },
    },
    {
      files: [`${APP_SOURCE}/**`],
      ignores: [...testFiles, `${APP_SOURCE}/services/**`],
      rules: restrictImports([DEVICE_MODULES]),
    },
    { files: ['packages/core/src/**'], rules: restrictImports([PLATFORM_MODULES]) },
  ];
}
