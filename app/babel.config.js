module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    {
      // Jest then compiles only the parts of each library that the app uses.
      test: (path) => /node_modules/.test(path),
      env: { test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] } },
    },
  ],
};
