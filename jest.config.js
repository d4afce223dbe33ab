// Dates are grouped and shown in local time, so the tests fix a zone that is not UTC.
process.env.TZ = 'Europe/Berlin';

// Packages that ship only ES modules, or untranspiled source, and so must go through Babel.
const SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'uuid',
  'p-limit',
  'yocto-queue',
];
const transformIgnorePatterns = [`/node_modules/(?!${SOURCE_PACKAGES.join('|')})`];

const inNode = {
  testEnvironment: 'node',
  transformIgnorePatterns,
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        plugins: [
          '@babel/plugin-transform-modules-commonjs',
          '@babel/plugin-transform-dynamic-import',
          'babel-plugin-transform-import-meta',
        ],
      },
    ],
  },
};

const onTablet = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/mobile', '<rootDir>/e2e/acceptance'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  // The presets have no XMLHttpRequest that reaches a real server.
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpTablet.js'],
});

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'node',
      roots: ['<rootDir>/shared', '<rootDir>/backend', '<rootDir>/dev', '<rootDir>/e2e'],
      testPathIgnorePatterns: ['/node_modules/', '/e2e/acceptance/', '/e2e/browser/'],
    },
    onTablet('ios'),
    onTablet('android'),
    {
      ...inNode,
      displayName: 'browser',
      roots: ['<rootDir>/e2e/browser'],
      globalSetup: '<rootDir>/e2e/browser/startPreviewOnce.js',
      globalTeardown: '<rootDir>/e2e/browser/stopPreview.js',
    },
  ],
};
