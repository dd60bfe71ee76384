import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const NOT_IN_HERMES = "The phone's engine, Hermes, lacks this.";
const NO_TEST_SUPPORT = { group: ['**/testing', '**/testing/**'], message: 'Only tests use this.' };
const ASSEMBLIES = ['**/server', '**/demo/**', '**/production/**', '**/commands/**'];

// The files of `admin` are also the parts from which other features build their back-office routes.
const CLOSED_FEATURES = readdirSync(new URL('server/src/features', import.meta.url)).filter(
  (name) => !name.includes('.') && name !== 'admin',
);
const ONLY_BY_INDEX = {
  regex: `^(\\.\\./)+(${CLOSED_FEATURES.join('|')})/`,
  message: 'Import another feature by its index.',
};

/** Imports point one way: each layer names what it may not reach. */
const forbidImports = (files, group, message, ...more) => ({
  files,
  ignores: ['**/*.test.*', '**/testing/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }, NO_TEST_SUPPORT, ...more] }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/generated/',
    '**/.expo/',
    '.data/',
    'app/android/',
    'app/ios/',
    'test-results/',
  ]),
  {
    files: ['app/**', 'console/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'app' } } },
  },
  { files: ['**/*.{ts,tsx,mjs,js}'], extends: [typescript.configs.strict] },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      // The type checker already resolves every import, and these parse each dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/*.js', 'app/**/*.test.*', 'app/**/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/ui/theme.ts', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  {
    files: ['app/src/**', 'core/src/**'],
    ignores: ['**/*.test.*', '**/*.web.*', '**/testing/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'FinalizationRegistry'].map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { object: 'Intl', allowProperties: ['Collator'], message: NOT_IN_HERMES },
      ],
    },
  },
  forbidImports(
    ['core/src/**'],
    ['node:*', '@university-staff/*', 'react*'],
    'core is pure and depends on nothing of ours.',
  ),
  forbidImports(
    ['server/src/{platform,outside}/**'],
    ['**/features', '**/features/**', ...ASSEMBLIES],
    'Features use this layer, not the reverse.',
  ),
  forbidImports(
    ['server/src/features/**'],
    ASSEMBLIES,
    'The demo and production put features together, not the reverse.',
    ONLY_BY_INDEX,
  ),
  forbidImports(
    ['server/src/{production/**,server.ts}'],
    ['**/demo/**', '**/commands/**'],
    'Production loads none of the demo.',
  ),
  forbidImports(
    ['server/src/demo/**'],
    ['**/production/**', '**/commands/**'],
    "The demo never reads production's settings.",
  ),
  forbidImports(
    ['{app,console}/src/**'],
    ['**/server/**', '@university-staff/server', '**/core/src/**'],
    'Clients know the server only by the contract in core.',
  ),
  forbidImports(
    ['app/src/{platform,ui}/**'],
    ['**/features/**', '@/navigation/**'],
    'Features use this layer, not the reverse.',
  ),
);
