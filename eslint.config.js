import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// These files are in no tsconfig, so they are linted without type information.
const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '{dev,mobile,server}/test/**',
  'e2e/**',
  'vitest.config.ts',
];

export default defineConfig(
  globalIgnores([
    '**/{.data,coverage,dist,playwright-report,test-results}/',
    'mobile/{android,ios,vendor}/',
  ]),
  {
    extends: [js.configs.recommended],
    rules: { eqeqeq: 'error', 'object-shorthand': 'error' },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/test/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {
          allowAny: false,
          allowBoolean: false,
          allowNullish: false,
          allowNumber: true,
          allowRegExp: false,
        },
      ],
    },
  },
  {
    files: ['{mobile,dev/native,dev/web}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{mobile,server/src}/**/*.{js,ts,tsx}'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@noonplate/contracts',
              allowTypeImports: true,
              message:
                'A value import bundles TypeBox. Import values from @noonplate/contracts/constants.',
            },
          ],
        },
      ],
    },
  },
);
