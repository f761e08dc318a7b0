import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const untyped = ['**/tests/**', 'e2e/**', 'bench/**', '**/*.{js,mjs,cjs}'];
const spokenProps = '(label|title|subtitle|placeholder|message|help|hint|Label|Hint|Title|aria-label)$';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'frontend/generated/', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['core/src/**', 'backend/src/**'],
    ignores: untyped,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: untyped,
    extends: [reactHooks.configs.flat.recommended],
    plugins: { i18next },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(Property[key.name=/${spokenProps}/] > .value, CallExpression[callee.name=toast] > *)[type=Literal][value=/^[A-Z][a-z]/]`,
          message: 'Put labels through i18next.',
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { include: ['toast'] },
          'jsx-attributes': { include: [`.*${spokenProps}`] },
        },
      ],
    },
  },
  {
    files: untyped,
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
