import { defineConfig } from 'vitest/config';

const GENERATED = ['**/node_modules/**', '**/dist/**'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['**/*.test.{js,mjs}'],
          exclude: [...GENERATED, '**/*.emulator.test.js', '**/*.native.test.js'],
          setupFiles: ['tests/support/seedPropertyTests.mjs'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: ['**/*.emulator.test.js'],
          exclude: GENERATED,
          // The files share one emulator and clear its data.
          fileParallelism: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
