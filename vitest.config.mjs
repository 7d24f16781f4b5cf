import { defineConfig } from 'vitest/config';

const GENERATED_FILE_PATTERNS = ['**/node_modules/**', '**/dist/**'];

export default defineConfig({
  test: {
    // The default leaves one of two cores idle.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['**/*.test.{js,mjs}'],
          exclude: [
            ...GENERATED_FILE_PATTERNS,
            '**/*.emulator.test.js',
            '**/*.native.test.js',
            'tests/release/**',
          ],
          setupFiles: ['tests/support/seedPropertyTests.mjs'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: ['**/*.emulator.test.js'],
          exclude: GENERATED_FILE_PATTERNS,
          // The files share one emulator and clear its data.
          fileParallelism: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'release',
          include: ['tests/release/*.test.js'],
          testTimeout: 60_000,
          // Bundling three platforms with a cold Metro cache takes minutes.
          hookTimeout: 1_800_000,
        },
      },
    ],
  },
});
