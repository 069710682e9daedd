import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const devImports = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'src/ must not import from dev/, test/ or bench/.',
};
const moduleImports = { group: ['**/modules/**'], message: 'core/ must not import a module.' };
const routeImports = { group: ['*.routes.js'], message: 'Only app.ts imports routes.' };
const serviceImports = { group: ['*.service.js'], message: 'A model must not import a service.' };

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig([
  globalIgnores(['dist']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }], eqeqeq: 'error' },
  },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['src/**'], [devImports]),
  restrictImports(['src/core/**'], [devImports, moduleImports]),
  restrictImports(['src/modules/**'], [devImports, routeImports]),
  restrictImports(['src/modules/**/*.model.ts'], [devImports, routeImports, serviceImports]),
]);
