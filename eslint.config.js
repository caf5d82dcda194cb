const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const OUTSIDE_APP_PATTERN = {
  regex: '^(\\.\\./)+(dev|server|test|e2e)/|^@(dev|test)/',
  message: 'The app imports nothing from dev/ or tests, and from server/ only @domain/*.',
};

const BARREL_PATTERN = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons)$',
  message: 'Import the single module, such as date-fns/addDays: Metro bundles a whole index.',
};

/** Forbids `files` to import from the directories of src/ named in `higherLayers`. */
function restrictImports(files, higherLayers) {
  const patterns = higherLayers.map((layer) => ({
    regex: `^(@/|(\\.\\./)+)${layer}(/|$)`,
    message: 'Imports run one way: screens > components, contexts > sync, api > platform, theme.',
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [OUTSIDE_APP_PATTERN, BARREL_PATTERN, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'playwright-report', 'src/api/generated.ts']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // The type check covers these, and they parse every imported package.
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
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/{components,contexts}/**'], ['screens']),
  restrictImports(['src/{sync,api}/**'], ['screens', 'components', 'contexts']),
  restrictImports(
    ['src/{platform,theme}/**'],
    ['screens', 'components', 'contexts', 'sync', 'api'],
  ),
]);
