import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { visitEveryPage } from './visitEveryPage';

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode does not open a second tab for each page; no page has a frame.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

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
