// A Node process reads TZ once, so each zone needs its own Jest run.
const { execFileSync } = require('node:child_process');

const TIME_ZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Honolulu'];
const TEST_PATHS = ['src/utils/', 'test/clocks/'];

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  execFileSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...TEST_PATHS, '--selectProjects', 'ios'],
    {
      env: { ...process.env, TZ: timeZone },
      stdio: 'inherit',
    },
  );
}
