import { test as base, expect, type Page } from '@playwright/test';
import type { Language } from '../../src/services/api/schema';
import { AppDriver } from './AppDriver';
import { openConsole } from './console';

interface Fixtures {
  language: Language;
  app: AppDriver;
  /** Kipdee Office, signed in as an administrator. */
  office: Page;
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],

  app: async ({ page, language }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await runTest(new AppDriver(page, language));
    expect(errors).toEqual([]);
  },

  office: async ({ browser }, runTest) => {
    const page = await browser.newPage({
      viewport: { width: 1360, height: 860 },
    });
    await openConsole(page, 'admin');
    await runTest(page);
    await page.close();
  },
});

export const SMALL_PHONE = { width: 320, height: 568 };

export { expect };
