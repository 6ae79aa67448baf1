import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    // The package's checks install from the registry, so they run apart.
    include:
      mode === 'package'
        ? ['test/package/*.check.ts']
        : [
            '{contract,server,dev,office}/test/**/*.test.ts',
            'test/**/*.test.ts',
          ],
    globalSetup: 'test/support/globalSetup.ts',
    testTimeout: mode === 'package' ? 1_200_000 : 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000 } },
    // Far from the movement's zone, which alone may decide days and years.
    env: { TZ: 'Pacific/Kiritimati' },
  },
}));
