import { createPhoneNumber } from '../support/api';
import {
  approveApplication,
  approveKyc,
  disburseApplication,
  startReview,
} from '../support/console';
import { SMALL_PHONE, test } from '../support/fixtures';
import {
  declareAndSubmit,
  fillApplicationWithLand,
  registerByPhone,
  submitIndividualKyc,
} from '../support/flows';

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
      const phone = createPhoneNumber();
      await app.launchApp();
      await registerByPhone(app, phone);
      await submitIndividualKyc(app);
      await app.expectText('kycStatus.pending.title');

      await approveKyc(office, phone);
      await app.expectText('kycStatus.approved.title');

      await fillApplicationWithLand(app);
      const reference = await declareAndSubmit(app);
      await app.pressButton('sent.seeProgress');
      await app.expectText('applicationDetail.nextSteps.submitted');

      await startReview(office, reference);
      await app.expectText('applicationDetail.nextSteps.under_review');

      await approveApplication(office, reference);
      await app.expectText('applicationDetail.nextSteps.approved');

      await disburseApplication(office, reference);
      await app.expectText('applicationDetail.nextSteps.disbursed');
    });
  });
}
