const TRANSFORMED_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@?expo[^/]*',
  '@gorhom',
  '@maplibre',
  '@shopify',
  'nativewind',
  'standard-navigation',
  'victory[^/]*',
  'd3-[^/]*',
  'internmap',
];

function defineProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    // Metro uses the source too. The worklets of the CommonJS builds do not run under Jest.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { ...preset.transform['\\.[jt]sx?$'][1], configFile: `${__dirname}/babel.config.js` },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  // The first test of a run also transforms the whole app.
  testTimeout: 240_000,
};
