import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const WORKSPACES = ['contract', 'server', 'mobile', 'office', 'dev', 'test'];

/** Product source may import the contract, and no other workspace. */
function importsOneWay(workspace, files) {
  const others = WORKSPACES.filter((other) => other !== workspace);
  const byName = others.filter((other) => other !== 'contract');
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(@arengo/(${byName.join('|')})|(\\.\\./)+(${others.join('|')}))(/|$)`,
              message: `${workspace} may import @arengo/contract and no other workspace.`,
            },
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.data/',
    '**/.expo/',
    '**/test-results/',
  ]),
  js.configs.recommended,
  { files: ['mobile/**', 'office/**', 'dev/app/**'], extends: [expo] },
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc and the bundlers check these, and far more quickly.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['**/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
  },
  {
    files: ['mobile/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importsOneWay('contract', ['contract/src/**']),
  importsOneWay('server', ['server/src/**']),
  importsOneWay('mobile', ['mobile/src/**', 'mobile/*.{ts,tsx}']),
  importsOneWay('office', ['office/src/**']),
);
