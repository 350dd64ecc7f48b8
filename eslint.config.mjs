import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.ts'];
const EXTENSIONS = ['.ts', '.tsx', '.js', '.json'];
/** Without `node`, typeorm would not resolve, and the rules pass over what does not. */
const CONDITIONS = ['node', 'import', 'require', 'default'];

const listed = options => ({
  'import-x/no-extraneous-dependencies': ['error', { includeTypes: true, ...options }],
});

const zone = (target, from, message) => ({ target, from, message });
const ONE_WAY = 'Imports run from features to services and the kit, to ports, to the domain.';
const layers = [
  zone(
    ['src', 'server/src', 'packages', 'index.js'],
    ['dev', 'test', 'bench', 'tools'],
    'Shipped code never imports tooling.',
  ),
  zone('src', 'server', 'The app reaches the server over HTTP only.'),
  zone('server', 'src', 'Share rules through the domain package.'),
  zone('packages', ['src', 'server'], ONE_WAY),
  zone(
    ['src/services', 'src/components', 'src/theme', 'src/i18n', 'src/platform'],
    ['src/features', 'src/app'],
    ONE_WAY,
  ),
  zone('src/features', 'src/app', ONE_WAY),
  zone('src/services', ['src/components', 'src/navigation'], ONE_WAY),
  zone('src/platform', 'src/services', ONE_WAY),
  zone(
    ['app', 'components', 'features', 'i18n', 'navigation', 'services', 'theme'].map(
      name => `src/${name}`,
    ),
    'src/platform/native',
    'Only index.js builds the native adapters.',
  ),
];

export default defineConfig(
  globalIgnores(['**/dist', '.cache', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: EXTENSIONS, conditionNames: CONDITIONS }),
      ],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'import-x/no-duplicates': 'error',
      ...listed({ packageDir: import.meta.dirname }),
    },
  },
  {
    files: ['index.js', '{src,server/src,packages/*/src}/**'],
    ignores: TESTS,
    rules: listed({ devDependencies: false }),
  },
  ['packages/domain', 'server'].map(workspace => ({
    files: [`${workspace}/**/*.test.ts`],
    rules: listed({ packageDir: [import.meta.dirname, `${import.meta.dirname}/${workspace}`] }),
  })),
  {
    ignores: TESTS,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: layers }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '*.config.ts', 'server/*.config.ts'],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'server/tsconfig.json', 'dev/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['packages/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(node:|react|@react|@nestjs|typeorm)',
              message: 'The domain is pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'Buffer',
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>; the root adds 2 MB.',
        },
        {
          name: 'date-fns',
          allowTypeImports: true,
          message: 'Import date-fns/<name>; Metro bundles the whole root.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(title|label|placeholder|hint|detail|message|aria-label|accessibilityLabel|accessibilityHint)$/] > Literal[value=/[A-Za-z]/]',
          message: 'Text that people see or hear goes through i18next.',
        },
      ],
    },
  },
);
