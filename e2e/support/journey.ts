import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import {
  approveApplication,
  approveKyc,
  disburseApplication,
  startReview,
} from './console';
import {
  declareAndSubmit,
  fillApplicationWithLand,
  registerByPhone,
  submitIndividualKyc,
} from './flows';

/** From Welcome to a disbursed loan. Fails unless the open screen shows each status in turn. */
export async function completeJourney(
  app: AppDriver,
  office: Page,
  phone: string,
) {
  await registerByPhone(app, phone);
  await submitIndividualKyc(app);
  await app.waitForText('kycStatus.pending.title');

  await approveKyc(office, phone);
  await app.waitForText('kycStatus.approved.title');

  await fillApplicationWithLand(app);
  const reference = await declareAndSubmit(app);
  await app.pressButton('sent.seeProgress');
  await app.waitForText('applicationDetail.nextSteps.submitted');

  await startReview(office, reference);
  await app.waitForText('applicationDetail.nextSteps.under_review');

  await approveApplication(office, reference);
  await app.waitForText('applicationDetail.nextSteps.approved');

  await disburseApplication(office, reference);
  await app.waitForText('applicationDetail.nextSteps.disbursed');
}
