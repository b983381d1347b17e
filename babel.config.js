module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      test: './NativeApp.tsx',
      plugins: [['module:react-native-dotenv', { allowlist: ['API_BASE_URL'], quiet: true }]],
    },
  ],
};
