import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

/** Folders from the lowest layer up. None may import from a layer above its own. */
const layers = {
  'server/src': [['db'], ['services'], ['core'], ['modules'], ['http'], ['demo'], ['cli']],
  'server/src/modules': [
    ['accounts', 'categories'],
    ['media', 'notifications', 'wallet'],
    ['stores'],
    ['chat'],
    ['catalogue', 'submissions'],
    ['offers', 'repairs', 'orders'],
    ['support', 'erasure', 'admin'],
  ],
  'mobile/src': [['styles'], ['lib'], ['api'], ['components'], ['screens']],
};

const layerZones = Object.entries(layers).flatMap(([parent, tiers]) => {
  const paths = (folders) => folders.map((folder) => `${parent}/${folder}`);
  return tiers.slice(0, -1).map((tier, index) => ({
    target: paths(tier),
    from: paths(tiers.slice(index + 1).flat()),
    message: 'A folder imports only from the layers below it.',
  }));
});

const packages = ['server', 'mobile', 'backoffice'];
const packageZones = ['contract', ...packages].map((name) => ({
  target: `${name}/src`,
  from: packages.filter((other) => other !== name),
  message: 'Packages share code only through the contract.',
}));

const uiZone = {
  target: 'mobile/src/components/ui',
  from: 'mobile/src/api',
  message: 'The basic parts know nothing of the server.',
};

const tests = ['**/test/**', '**/*.test.*', 'e2e/**', 'operations/**'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/{ios,android}/', 'data/', '**/test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      // TypeScript knows the globals of each platform.
      'no-undef': 'off',
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: '*/tsconfig.json',
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, ...packageZones, uiZone] },
      ],
    },
  },
  {
    files: ['{mobile,backoffice}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro loads assets with require(), and Babel and jest are configured in CommonJS.
    files: ['mobile/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
