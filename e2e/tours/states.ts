import accounts from '../../dev/accounts.json';
import * as flows from '../support/flows';
import { holdRequests } from '../support/network';
import type { Tour } from './types';

export const tourEmptyStates: Tour = async (app, visitScreen) => {
  await flows.launchSignedIn(app, accounts.customers.new);
  await visitScreen('home', 'kycStatus.draft.title');
  await app.openTab('Collateral');
  await visitScreen('collateral', 'collateral.emptyTitle');
  await app.openTab('Loans');
  await visitScreen('loans', 'loans.emptyTitle');
  await app.pressButton('home.seeLoans');
  await app.getRow(flows.BUSINESS_LOAN).click();
  await visitScreen('apply-disabled', 'errors.kyc_not_approved');
};

export const tourFailures: Tour = async (app, visitScreen) => {
  const { page } = app;
  await page.route('**/api/applications', route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: '' },
    }),
  );
  const releaseRequests = await holdRequests(page, '/applications');
  await flows.launchSignedIn(app, accounts.customers.new);
  await app.openTab('Loans');
  await visitScreen('loading', 'tabs.Loans');
  releaseRequests();
  await visitScreen('error', 'states.errorTitle');

  await page.route('**/api/media', route => route.fulfill({ status: 413 }));
  await app.openTab('Collateral');
  await app.pressButton('collateral.add');
  await flows.takeCollateralPhoto(app, 1);
  await visitScreen('upload-refused', 'errors.payload_too_large');

  await page.route('**/api/institution', async route => {
    const institution = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...institution, minimumAppVersion: '99.0.0' },
    });
  });
  await page.addInitScript(() => localStorage.removeItem('storage:queries'));
  await app.restartApp();
  await visitScreen('update', 'update.title');

  await page.addInitScript(() => localStorage.setItem('storage:drafts', '{'));
  await app.restartApp();
  await visitScreen('crash', 'states.crashTitle');
};
