import type { Page } from '@playwright/test';

/** Delays the preview's requests to the API route `path` until the returned function is called. */
export async function holdRequests(
  page: Page,
  path: string,
): Promise<() => void> {
  let releaseRequests = () => {};
  const released = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(`**/api${path}`, async route => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}
