const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

// A layer may import only the layers that follow it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'sync', 'store', 'services'];

const TOOLING = { regex: '(^|/)(dev|test)/', message: 'Production code must not import tooling.' };
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(location|task-manager|notifications|secure-store|file-system|image-picker|image-manipulator|haptics|crypto)|react-native-(maps|map-clustering|share|date-picker)|socket\\.io-client|@react-native-(async-storage|community)/)',
  message: 'Only src/services may import device and network libraries.',
};
const OUTSIDE_DOMAIN = {
  regex: '^(react|expo|zustand|@/(?!domain/))',
  allowTypeImports: true,
  message: 'Domain code is pure: it imports neither React nor I/O.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [TOOLING, ICON_BARREL, ...patterns] }],
    },
  };
}

function restrictLayer(layer, index) {
  const earlierLayers = LAYERS.slice(0, index).map((name) => ({
    regex: `^@/${name}/`,
    message: `src/${layer} must not import src/${name}.`,
  }));
  const libraries = layer === 'services' ? [] : [DEVICE_LIBRARIES];
  return restrictImports([`src/${layer}/**`], [...earlierLayers, ...libraries]);
}

module.exports = defineConfig([
  { ignores: ['server/', 'dist/', '**/.expo/', 'test-results/', 'src/services/api/schema.d.ts'] },
  expoConfig,
  restrictImports(['src/**', 'App.tsx', 'index.ts'], []),
  ...LAYERS.map(restrictLayer),
  restrictImports(['src/domain/**'], [OUTSIDE_DOMAIN]),
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright fixtures call a parameter named `use`, which is not React's.
  { files: ['test/e2e/**', 'test/screenshots/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  prettierConfig,
]);
