import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const SOURCE_FILES = ['{contract,server,mobile,dev,bench}/**/*.{ts,tsx}'];

/** Forbids `files` to import the named top-level directories, or anything matching `patterns`. */
function restrictImports(files, directories, patterns = []) {
  const directoryPattern = {
    regex: `^(@luumo/|(\\.\\./)+)(${[...directories, 'dev', 'test', 'bench'].join('|')})[/-]`,
    message: 'This import crosses a workspace boundary; see docs/architecture.md.',
  };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [directoryPattern, ...patterns] }] },
  };
}

/** In the app, imports run from routes to screens, hooks and services, never back. */
function restrictAppLayer(files, forbiddenRegex) {
  const iconPattern = {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon from lucide-react-native/icons/: the index adds 2.3 MB.',
  };
  const layerPattern = {
    regex: forbiddenRegex,
    message: 'This import runs against the layer order.',
  };
  return restrictImports(files, ['server'], [iconPattern, layerPattern]);
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', '.cache', 'test-results']),
  typescriptEslint.configs.recommended,
  {
    files: ['{mobile,dev/phone,test/mobile}/**/*.{ts,tsx}'],
    extends: [expoConfig],
    // The type checker covers these rules, which parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['contract/**/*.ts'], ['server', 'mobile']),
  restrictImports(['server/**/*.ts'], ['mobile']),
  restrictAppLayer(['mobile/**'], '(\\.\\./)+app/'),
  restrictAppLayer(['mobile/src/components/**'], '/screens/'),
  restrictAppLayer(['mobile/src/components/kit/**'], '/(screens|hooks|contexts|services)/'),
  restrictAppLayer(['mobile/src/{hooks,contexts}/**'], '/(screens|components)/'),
  restrictAppLayer(['mobile/src/services/**'], '/(screens|components|hooks|contexts)/|^react$'),
  {
    files: ['{contract,server,mobile}/src/**'],
    ignores: ['{server,mobile}/src/settings.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only settings.ts reads the environment.' },
      ],
    },
  },
);
