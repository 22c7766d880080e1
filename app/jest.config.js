// Far from the test company's New York, so that a time shown in the phone's zone is caught.
process.env.TZ = 'Asia/Tokyo';
// Under Node, axios would otherwise send the phone's requests to the machine's HTTP proxy.
process.env.no_proxy = '127.0.0.1';

const SCRIPTS = '\\.[jt]sx?$';
const SHIPPED_UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, { caller }] = preset.transform[SCRIPTS];
  const configFile = require.resolve('./babel.config');
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/*.test.js'],
    resolver: require.resolve('react-native-worklets/jest/resolver'),
    transform: {
      ...preset.transform,
      [SCRIPTS]: [babelJest, { configFile, caller: { ...caller, engine: 'hermes' } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000, maxWorkers: 2 };
