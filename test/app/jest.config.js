import path from 'node:path';

// These packages ship ES modules or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
];

function defineProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: path.join(import.meta.dirname, '../..'),
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/app/support/nativeModules.js',
    ],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    // Jest has no native XMLHttpRequest; axios's Node build reaches the real server instead.
    moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  };
}

export default {
  projects: ['ios', 'android'].map(defineProject),
  testTimeout: 120_000,
  maxWorkers: 2,
};
