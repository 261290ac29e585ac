import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const ELSEWHERE = ['node_modules', 'dist', 'e2e', 'backend/drills'];

export default defineConfig({
  resolve: {
    alias: [
      { find: /^@\//, replacement: fileURLToPath(new URL('./', import.meta.url)) },
      // Its build holds JSX in .js files.
      { find: /^expo-camera$/, replacement: 'expo-camera/src/index' },
    ],
  },
  test: {
    // The adapters' tests run Expo's libraries' own JavaScript, over stand-ins for their native halves.
    server: { deps: { inline: [/node_modules\/expo-/] } },
    // Files that end in .test.tsx need React Native, and run under jest.
    projects: [
      {
        extends: true,
        // These replace no module, so they can share a process, which loads and compiles PostgreSQL once.
        test: { name: 'logic', include: ['**/*.test.ts'], exclude: [...ELSEWHERE, 'lib'], isolate: false },
      },
      { extends: true, test: { name: 'adapters', include: ['lib/**/*.test.ts'] } },
    ],
    // The default leaves a core idle, which on two cores doubles the time.
    maxWorkers: 2,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
