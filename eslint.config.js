const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Forbids modules in `src/<layer>` to import from the given directories of `src/`. */
function restrictLayer(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

const UPPER_LAYERS = ['screens', 'navigation', 'hooks', 'store'];

module.exports = defineConfig([
  globalIgnores(['server', '.dev', '**/dist', '**/.expo', 'src/models/api.generated.ts']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: './dev' },
            restrictLayer('hooks', ['screens']),
            restrictLayer('store', ['screens', 'navigation', 'hooks', 'components']),
            restrictLayer('services', UPPER_LAYERS),
            restrictLayer('components', [...UPPER_LAYERS, 'services']),
            restrictLayer('utils', [...UPPER_LAYERS, 'services', 'components']),
            restrictLayer('models', [...UPPER_LAYERS, 'services', 'components', 'utils']),
          ],
        },
      ],
    },
  },
]);
