const preset = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '@tamagui',
  'lucide-react-native',
  'gifted-charts-core',
  'firebase',
  '@firebase',
];
const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>', '<rootDir>/../../dev', '<rootDir>/../../tests'],
  testMatch: ['**/*.native.test.js'],
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', './tests/mockNativeModules.js'],
  transform: {
    '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};
