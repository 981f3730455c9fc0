import { existsSync } from 'node:fs';
import which from 'which';
import { findChromium } from './chromium';

function findMissingPrerequisite(): string | undefined {
  if (!which.sync('poetry', { nothrow: true })) {
    return 'Poetry 2 is not on PATH.';
  }
  if (!existsSync('server/.venv') && !process.env.VIRTUAL_ENV) {
    return "The server's packages are missing. Run: poetry -C server install";
  }
  if (process.argv.includes('--chromium') && !findChromium()) {
    return 'Chromium is not on PATH. Install it or set CHROMIUM_PATH.';
  }
  return undefined;
}

const message = findMissingPrerequisite();
if (message) {
  console.error(message);
  process.exit(1);
}
