import which from 'which';

export function findChromium(): string | undefined {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  return which.sync(command, { nothrow: true }) ?? undefined;
}
