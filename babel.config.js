const { devDependencies } = require('./package.json');

// Without the runtime's version, Babel copies its newer helpers into every module.
const enableBabelRuntime = devDependencies['@babel/runtime'];

module.exports = {
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime }]],
  overrides: [
    {
      test: './NativeApp.tsx',
      plugins: [['module:react-native-dotenv', { allowlist: ['API_BASE_URL'], quiet: true }]],
    },
  ],
};
