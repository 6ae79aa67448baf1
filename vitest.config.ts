import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{contract,server,dev,office}/test/**/*.test.ts',
      'test/**/*.test.ts',
    ],
    globalSetup: 'test/support/globalSetup.ts',
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000 } },
    // Far from the movement's zone, which alone may decide days and years.
    env: { TZ: 'Pacific/Kiritimati' },
  },
});
