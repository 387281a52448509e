// Usage: npm run screenshots -- [name-filter...] [--narrow] [--large-text]
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

const { positionals: nameFilters, values: flags } = parseArgs({
  allowPositionals: true,
  options: {
    narrow: { type: 'boolean', default: false },
    'large-text': { type: 'boolean', default: false },
  },
});

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config',
    __dirname,
    '--grep',
    nameFilters.join('|'),
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOTS_NARROW: String(flags.narrow),
      SCREENSHOTS_LARGE_TEXT: String(flags['large-text']),
    },
  },
);

console.log('Output directory: .output/screenshots');
process.exitCode = status ?? 1;
