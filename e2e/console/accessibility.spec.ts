import { expect, test } from '@playwright/test';
import { listSeriousViolations } from '../support/accessibility';
import { visitEveryPage } from './visitEveryPage';

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['lo', 'dark'],
] as const) {
  test(`axe finds no serious violation with lang=${language} and a ${colorScheme} theme`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });

    await visitEveryPage(page, language, async name => {
      expect.soft(await listSeriousViolations(page), name).toEqual([]);
    });
  });
}
