import { SMALL_PHONE, test } from '../support/fixtures';
import { TOURS } from '../tours';

const VARIANTS = {
  'en-light': { language: 'en' },
  'lo-dark': { language: 'lo', colorScheme: 'dark' },
  'lo-small': { language: 'lo', viewport: SMALL_PHONE },
} as const;

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use({
      ...options,
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(tourName, async ({ app, office }) => {
        let screenNumber = 0;
        await runTour(
          app,
          async (name, readyKey) => {
            await app.waitForScreen(readyKey);
            screenNumber += 1;
            const number = String(screenNumber).padStart(2, '0');
            await app.page.screenshot({
              path: `screenshots/${variant}/${tourName}-${number}-${name}.png`,
            });
          },
          office,
        );
      });
    }
  });
}
