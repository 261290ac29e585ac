import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.mts';

/** The server's own tests, every race and the fault drills, on real PostgreSQL and S3. */
export default defineConfig({
  ...base,
  test: {
    ...base.test,
    projects: undefined,
    include: ['backend/**/*.test.ts', '**/*.race.test.ts'],
    // Those that start the embedded database would only repeat what `npm test` has shown.
    exclude: ['node_modules', 'dist', 'backend/commands', 'backend/database'],
    globalSetup: 'backend/drills/testing/startServices.ts',
    testTimeout: 180_000,
  },
});
