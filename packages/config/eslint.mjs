import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

import { hermesConfig } from './eslint-hermes.mjs';
import { createLayerConfigs } from './eslint-layers.mjs';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**'];

/**
 * @param {string} rootDirectory Absolute path of the repository.
 * @returns {import('eslint').Linter.Config[]}
 */
export function createEslintConfig(rootDirectory) {
  return [
    {
      ignores: ['backend/', '**/dist/', '**/generated/', '**/.expo/', 'test-results/', 'playwright-report/'],
    },
    js.configs.recommended,
    ...tseslint.configs.strictTypeChecked,
    {
      languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: rootDirectory } },
      linterOptions: { noInlineConfig: true },
      plugins: { 'import-x': importX },
      settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
      rules: {
        eqeqeq: 'error',
        'no-nested-ternary': 'error',
        'import-x/no-duplicates': 'error',
        'import-x/order': [
          'error',
          {
            groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
            'newlines-between': 'always',
            alphabetize: { order: 'asc', caseInsensitive: true },
          },
        ],
        '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
        '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
        '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
        '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
        '@typescript-eslint/switch-exhaustiveness-check': [
          'error',
          { considerDefaultExhaustiveForUnions: true },
        ],
      },
    },
    { ...reactHooks.configs.flat.recommended, files: ['apps/**', 'dev/**'] },
    { ...hermesConfig, ignores: TEST_FILES },
    ...createLayerConfigs(rootDirectory, TEST_FILES),
    { ...tseslint.configs.disableTypeChecked, files: ['**/*.{js,mjs}'] },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
    { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
    {
      files: [...TEST_FILES, '**/*.{js,mjs}'],
      rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
    {
      // Mocks and asymmetric matchers are untyped, and assertions take methods without their receiver.
      files: TEST_FILES,
      rules: {
        '@typescript-eslint/no-unsafe-argument': 'off',
        '@typescript-eslint/no-unsafe-assignment': 'off',
        '@typescript-eslint/no-unsafe-call': 'off',
        '@typescript-eslint/no-unsafe-member-access': 'off',
        '@typescript-eslint/no-unsafe-return': 'off',
        '@typescript-eslint/unbound-method': 'off',
      },
    },
  ];
}
