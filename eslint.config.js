const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'utils', 'constants', 'types'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'playwright.config.ts'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./${higherLayer}`),
  message: `The dependency direction is ${LAYERS.join(' → ')}.`,
}));

const devZone = {
  target: [...LAYERS.map((layer) => `./${layer}`), './index.ts'],
  from: ['./dev', './backend', './e2e'],
  message: 'Production code must not import from dev/, backend/ or e2e/.',
};

// Metro bundles every module that a package index re-exports.
const packageIndexImports = [
  { name: 'date-fns', message: "Import one function, such as 'date-fns/addDays'." },
  { name: '@expo/vector-icons', message: "Import '@expo/vector-icons/Ionicons'." },
  { name: '@expo-google-fonts/poppins', message: 'Import one weight by its subpath.' },
];

const nativeServiceImports = {
  group: ['@/services/native/*', './native/*', '../native/*'],
  message: 'Only index.ts and dev/ import services/native. Use AppServices.',
};

module.exports = defineConfig([
  globalIgnores(['backend', '**/dist', '**/.expo', 'android', 'ios', 'types/api.ts']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [`{${LAYERS.join(',')}}/**/*.{ts,tsx}`, 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, devZone] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        { paths: packageIndexImports, patterns: [nativeServiceImports] },
      ],
    },
  },
  { files: ['dev/index.tsx'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['index.ts', 'services/native/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { paths: packageIndexImports }] },
  },
]);
