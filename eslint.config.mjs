import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', 'test/**'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];

/** Top to bottom. A layer may import from its own row and the rows after it. */
const APP_LAYERS = [
  ['device'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services', 'theme'],
];

function forbidImports(files, directories) {
  const pattern = {
    regex: `^(\\./|(\\.\\./)+)(${directories.join('|')})/`,
    message: 'Imports point down the layers, and product code never imports dev tooling.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', 'out', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      // React Navigation's route types are declared by merging an empty interface into a namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // RTK Query types an endpoint without an argument as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // A Nest module is an empty decorated class.
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(['index.js', 'config.ts', 'server/**', 'shared/**'], TOOLING_DIRECTORIES),
  forbidImports(['App.tsx'], [...TOOLING_DIRECTORIES, 'device']),
  APP_LAYERS.map((layer, index) =>
    forbidImports(
      layer.map(directory => `${directory}/**`),
      [...TOOLING_DIRECTORIES, ...APP_LAYERS.slice(0, index).flat()],
    ),
  ),
);
