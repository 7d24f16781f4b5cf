const preset = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '@tamagui',
  'lucide-react-native',
  'gifted-charts-core',
  'firebase',
  '@firebase',
  'yoga-layout',
];
const SOURCE_PATTERN = '\\.[jt]sx?$';
const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
const [, babelOptions] = preset.transform[SOURCE_PATTERN];

function createProject(platform, testMatch) {
  const sourceTransform = [
    '<rootDir>/tests/transformer.js',
    {
      ...babelOptions,
      caller: { ...babelOptions.caller, platform, engine: 'hermes' },
      // Metro rewrites import() itself, and Jest runs it only under an experimental flag.
      plugins: ['dynamic-import-node'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>', '<rootDir>/../../dev', '<rootDir>/../../tests'],
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup', './tests/mockNativeModules.js'],
    transform: {
      [SOURCE_PATTERN]: sourceTransform,
      '\\.mjs$': sourceTransform,
      '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one of two cores idle.
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['**/*.native.test.js']),
    createProject('android', ['**/tests/native/app/*.native.test.js']),
  ],
};
