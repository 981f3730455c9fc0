import accounts from '../../dev/accounts.json';
import { collateralTypeValues } from '../../src/services/api/schema';
import { createApprovedCustomer } from '../support/console';
import * as flows from '../support/flows';
import type { Tour } from './types';

const SUBMITTED_STATUSES = [
  'submitted',
  'under_review',
  'approved',
  'rejected',
  'withdrawn',
  'disbursed',
] as const;

export const tourApplication: Tour = async (app, visitScreen, office) => {
  const customer = await createApprovedCustomer(office);
  await flows.launchSignedIn(app, customer.phone);
  await app.pressButton('loans.apply');
  await visitScreen('products', 'products.exampleFees');
  await app.getRow(flows.BUSINESS_LOAN).click();
  await visitScreen('product', 'products.exampleTitle');
  await app.pressButton('products.apply');
  await app.fillField('loan.amount', '999,999,999,999');
  await app.page.getByRole('alert').waitFor();
  await visitScreen('form-error', 'applicationForm.disabledReason');
  await flows.fillApplicationForm(app);
  await visitScreen('form', 'applicationForm.title');
  await app.pressButton('applicationForm.schedule');
  await visitScreen('schedule', 'schedule.total');
  await app.pressButton('common.back');

  await app.pressButton('common.next');
  await visitScreen('picker-empty', 'collateralPicker.emptyMessage');
  await app.pressButton('collateral.add');
  await app.setOffline(true);
  await flows.fillLandCollateral(app);
  await app.pressButton('common.save');
  await visitScreen('collateral-offline', 'errors.offline_draft_saved');
  await app.setOffline(false);
  await app.pressButton('common.retry');
  await visitScreen('picker', 'collateralPicker.title');
  await app.pressButton('collateralPicker.review');
  await visitScreen('review', 'review.title');
  await flows.declareAndSubmit(app);
  await visitScreen('sent', 'sent.title');
  await app.pressButton('sent.seeProgress');
  await app.pressButton('applicationDetail.withdraw');
  await visitScreen('withdraw', 'applicationDetail.withdrawTitle');
};

export const tourTracking: Tour = async (app, visitScreen) => {
  await flows.launchSignedIn(app, accounts.customers.approved);
  await visitScreen('home', 'loans.apply');
  await app.openTab('Loans');
  await visitScreen('loans', 'status.under_review');
  for (const status of SUBMITTED_STATUSES) {
    await app.page
      .getByRole('radio', { name: app.t(`status.${status}`) })
      .click();
    await app.pressRow(`status.${status}`);
    await visitScreen(status, `applicationDetail.nextSteps.${status}`);
    if (status === 'under_review') {
      await visitScreen('request', 'applicationDetail.request');
    }
    await app.pressButton('common.back');
  }
  await app.page.getByRole('radio').first().click();
  await app.setOffline(true);
  await visitScreen('loans-offline', 'status.under_review');
};

export const tourCollateral: Tour = async (app, visitScreen) => {
  await flows.launchSignedIn(app, accounts.customers.approved);
  await app.openTab('Collateral');
  await app.getRow(flows.LAND_DESCRIPTION).click();
  await visitScreen('locked', 'collateral.copy');
  await app.pressButton('common.back');
  await app.getRow('Motorbike').click();
  await visitScreen('detail', 'collateral.nextSteps.verified');
  await app.getRow(app.t('photos.numbered', { number: 1 })).click();
  await visitScreen('photo-viewer', 'collateral.photos');
  await app.pressButton('common.close');
  await app.pressButton('common.edit');
  await visitScreen('edit', 'collateral.editWarning');
  await app.pressButton('common.back');
  await app.waitForText('collateral.detailsTitle');
  await app.pressButton('common.back');

  await app.pressButton('collateral.add');
  for (const type of collateralTypeValues) {
    await app.getByRole('radio', `enums.CollateralType.${type}`).click();
    await visitScreen(`form-${type}`, 'collateral.estimatedValue');
  }
  await app.pressButton('common.back');
  await visitScreen('list', 'drafts.onDevice');
};
