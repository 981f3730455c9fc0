import { createPhoneNumber } from '../support/api';
import { expect, SMALL_PHONE, test } from '../support/fixtures';
import { completeJourney } from '../support/journey';

const VARIANTS = [
  { name: 'in English', options: { language: 'en' } },
  {
    name: 'in Lao at 320×568',
    options: { language: 'lo', viewport: SMALL_PHONE },
  },
] as const;

for (const { name, options } of VARIANTS) {
  test.describe(name, () => {
    test.use(options);

    test('a customer goes from registration to a disbursed loan', async ({
      app,
      office,
    }) => {
      await app.launchApp();

      await completeJourney(app, office, createPhoneNumber());

      await expect(app.page.getByRole('listitem')).toContainText([
        app.t('status.submitted'),
        app.t('status.under_review'),
        app.t('status.approved'),
        app.t('status.disbursed'),
      ]);
    });
  });
}
