// Packages that ship untranspiled source or only ES modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/mobile'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/mobile/support/setup.ts'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/react-native-worklets/plugin/',
    ],
  };
}

export default {
  projects: [defineProject('android'), defineProject('ios')],
  globalSetup: '<rootDir>/test/mobile/support/startServer.js',
  globalTeardown: '<rootDir>/test/mobile/support/stopServer.js',
  maxWorkers: 2,
  testTimeout: 180_000,
};
