import { defineConfig } from 'vitest/config';

// `*.test.ts` runs under Node with Vitest; `*.test.tsx` runs under jest-expo; `*.spec.ts` runs in Chromium.
export default defineConfig({
  test: {
    include: ['{apps,packages,test,benchmarks}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
