import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import tailwind from 'eslint-plugin-tailwindcss';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/tests/**', 'e2e/**', 'checks/**'];
const APP_FILES = ['mobile/index.tsx', 'mobile/app/**', 'mobile/src/**'];

function forbidWorkspaces(...workspaces) {
  return {
    regex: `^(@centilitre/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: `This workspace must not import ${workspaces.join(', ')}.`,
  };
}

const DEV_WORKSPACES = ['dev', 'preview', 'phone', 'e2e', 'benchmarks'];

const ZOD_4 = { name: 'zod', message: 'Import zod/v3: Zod 4 adds 0.5 MB to the bundle.' };

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'CallExpression[callee.property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
      message: `Iterator helper. ${HERMES_MESSAGE}`,
    },
    {
      selector:
        'Identifier[name=/^(geocodeAsync|reverseGeocodeAsync|getExpoPushTokenAsync|setAutoServerRegistrationEnabledAsync|getIpAddressAsync)$/]',
      message: 'This call sends user data to a third party.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/{dist,generated,public,android,ios,.expo}/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      // TypeScript checks these, and the plugin's own resolution doubles the lint time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.app.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: TEST_FILES,
    // Playwright reads a fixture's dependencies from its destructuring pattern, even when empty.
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['**/*.config.js', 'mobile/plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['domain/src/**'],
    rules: {
      ...HERMES_RULES,
      'no-restricted-imports': [
        'error',
        {
          paths: [ZOD_4],
          patterns: [
            forbidWorkspaces('mobile', 'relay', ...DEV_WORKSPACES),
            { regex: '^(node:|react|expo)', message: 'The domain has no I/O and no React.' },
          ],
        },
      ],
    },
  },
  {
    files: ['relay/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [forbidWorkspaces('mobile', ...DEV_WORKSPACES)] },
      ],
    },
  },
  {
    files: APP_FILES,
    plugins: { tailwindcss: tailwind },
    settings: { tailwindcss: { config: `${import.meta.dirname}/mobile/tailwind.config.js` } },
    rules: {
      ...HERMES_RULES,
      'tailwindcss/no-custom-classname': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [forbidWorkspaces('relay', ...DEV_WORKSPACES)],
          paths: [
            ...['lucide-react-native', 'victory-native', '@expo-google-fonts/inter'].map(
              (name) => ({
                name,
                allowTypeImports: true,
                message: 'Import the single module: the index adds megabytes to the bundle.',
              }),
            ),
            ZOD_4,
            { name: 'dayjs/plugin/timezone', message: 'Unreliable on Hermes; use toParisTime.' },
          ],
        },
      ],
    },
  },
);
