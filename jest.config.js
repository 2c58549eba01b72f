// Only the whole-app test runs in Jest, which React Native's presets need. `npm test` runs it after the others.
const ES_MODULES = ['react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'standard-navigation']
  .concat(['lucide-react-native', 'd3-', 'internmap', '@reduxjs', 'immer', 'react-redux'])
  .join('|');

const project = (os) => {
  const { transform } = require(`jest-expo/${os}/jest-preset`);
  const [, { caller }] = transform['\\.[jt]sx?$'];
  const babel = ['babel-jest', { caller, presets: ['babel-preset-expo'] }];
  return {
    preset: `jest-expo/${os}`,
    roots: ['<rootDir>/src', '<rootDir>/test/phone-app'],
    testMatch: ['**/*.jest.tsx'],
    testEnvironment: '<rootDir>/test/phone-app/environment.mjs',
    testEnvironmentOptions: { os },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone-app/libraries.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // As Metro resolves it. The compiled copy's gestures are not recognised as worklets.
    moduleNameMapper: {
      '-handler/ReanimatedSwipeable$': 'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`, '/node_modules/@react-native/babel-preset/'],
  };
};

module.exports = {
  projects: [project('android'), project('ios')],
  testTimeout: 600_000,
  watchman: false,
  // The store keeps unused queries on a one-minute timer.
  forceExit: true,
};
