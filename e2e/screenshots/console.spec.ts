import { test } from '@playwright/test';
import { visitEveryPage } from '../console/visitEveryPage';
import { API_URL } from '../support/addresses';

test.use({ baseURL: API_URL, viewport: { width: 1360, height: 860 } });

for (const language of ['en', 'lo'] as const) {
  test(`writes every console page with lang=${language}`, async ({ page }) => {
    test.slow();
    await visitEveryPage(page, language, name =>
      page.screenshot({
        path: `screenshots/console/${name}-${language}.png`,
        fullPage: true,
      }),
    );
  });
}
