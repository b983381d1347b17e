const developmentImports = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'Production source must not import from dev/, test/ or e2e/.',
};
const serverImports = {
  group: ['**/server/**'],
  message: 'The app imports nothing from server/. Use the generated API types.',
};
const nativeImports = {
  group: ['**/platform/native/**'],
  message: 'Only NativeApp.tsx imports native implementations. Call usePlatform().',
};
const serviceImports = {
  group: ['**/services/**', 'axios'],
  message: 'Screens and components reach the API through hooks.',
};
const queryImports = {
  group: ['@tanstack/*', 'use*Query', 'use*Mutation*', 'use*Record*', 'useRefresh'],
  message: 'A common component fetches nothing. Pass it the query or a callback.',
  allowTypeImports: true,
};
const featureZones = ['components', 'hooks'].map(layerName => ({
  target: 'src/components/common',
  from: `src/${layerName}`,
  except: ['common'],
  message: `A common component must not import a feature's ${layerName}.`,
}));
const iconBarrelImport = {
  name: 'lucide-react-native',
  message: 'Import each icon from lucide-react-native/icons/<name>: the barrel adds 1.9 MB.',
  allowTypeImports: true,
};

/** The directories of src/, lowest layer first. A layer imports only itself and lower layers. */
const LAYERS = [
  ['types'],
  ['config', 'locales', 'utils'],
  ['platform'],
  ['stores'],
  ['services'],
  ['hooks'],
  ['components'],
  ['screens'],
  ['navigation', 'providers'],
];

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [iconBarrelImport], patterns: [serverImports, ...patterns] },
    ],
  };
}

function restrictLayer(directory, ...patterns) {
  const [layerName] = directory.split('/');
  const layerIndex = LAYERS.findIndex(names => names.includes(layerName));
  const higherLayerNames = LAYERS.slice(layerIndex + 1).flat();
  const higherLayerImports = {
    group: higherLayerNames.map(name => `**/${name}/**`),
    message: `${layerName}/ must not import from a higher layer. See LAYERS in .eslintrc.js.`,
  };
  return {
    files: [`src/${directory}/**`],
    rules: restrictImports(developmentImports, nativeImports, higherLayerImports, ...patterns),
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint', 'import-x'],
  ignorePatterns: ['/server', '/build', '*.generated.ts'],
  settings: {
    'import-x/extensions': ['.ts', '.tsx'],
    'import-x/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: { 'no-void': 'off', ...restrictImports() },
  overrides: [
    { files: ['*.js', 'e2e/**', 'test/**'], env: { node: true } },
    {
      files: ['*.ts', '*.tsx'],
      rules: { 'import-x/no-cycle': ['error', { includeTypes: true, ignoreExternal: true }] },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['**/*.test.*', 'test/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    { files: ['NativeApp.tsx', 'index.js'], rules: restrictImports(developmentImports) },
    { files: ['App.tsx', 'src/**'], rules: restrictImports(developmentImports, nativeImports) },
    restrictLayer('types'),
    restrictLayer('config'),
    restrictLayer('locales'),
    restrictLayer('utils'),
    // The native MapView is composed of the app's map components.
    { ...restrictLayer('platform'), excludedFiles: ['MapView.*'] },
    restrictLayer('stores'),
    restrictLayer('services'),
    restrictLayer('hooks'),
    restrictLayer('components', serviceImports),
    restrictLayer('components/common', serviceImports, queryImports),
    {
      files: ['src/components/common/**'],
      rules: {
        'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: featureZones }],
      },
    },
    restrictLayer('screens', serviceImports),
    {
      files: ['src/screens/**'],
      excludedFiles: ['*Screen.tsx', '*Tab.tsx', 'hubTabs.ts', '*.test.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: 'Program', message: 'screens/ holds only screens and hub tabs.' },
        ],
      },
    },
    { files: ['*.test.*'], rules: restrictImports() },
  ],
};
