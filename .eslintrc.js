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
const screenImports = {
  group: ['**/screens/**', '**/components/**'],
  message: 'Hooks, services, stores and utilities must not import screens or components.',
};
const iconBarrelImport = {
  name: 'lucide-react-native',
  message: 'Import each icon from lucide-react-native/icons/<name>: the barrel adds 1.9 MB.',
  allowTypeImports: true,
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [iconBarrelImport], patterns: [serverImports, ...patterns] },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['/server', '/build', '*.generated.ts'],
  rules: { 'no-void': 'off', ...restrictImports() },
  overrides: [
    { files: ['*.js', 'e2e/**', 'test/**'], env: { node: true } },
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
    {
      files: ['src/{screens,components}/**'],
      rules: restrictImports(developmentImports, nativeImports, serviceImports),
    },
    {
      files: ['src/{hooks,services,stores,utils}/**'],
      rules: restrictImports(developmentImports, nativeImports, screenImports),
    },
    { files: ['*.test.*'], rules: restrictImports() },
  ],
};
