const ES_MODULE_PACKAGES = [
  'expo',
  '@expo',
  'react-native',
  '@react-native',
  '@react-navigation',
  'reanimated-color-picker',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  // The first test that renders the navigator also transforms React Native's lazy imports.
  testTimeout: 120_000,
};
