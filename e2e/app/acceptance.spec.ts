import accounts from '../../dev/accounts.json';
import { version } from '../../package.json';
import { createPhoneNumber, submitApplication } from '../support/api';
import { createApprovedCustomer } from '../support/console';
import { expect, test } from '../support/fixtures';
import * as flows from '../support/flows';

test('1. registering by phone opens KYC Start', async ({ app }) => {
  await app.launchApp();

  await flows.registerByPhone(app, '+8562055551234');

  await expect(app.getText('Who is borrowing?')).toBeVisible();
});

test('2. a bad phone number shows an inline error and disables submit', async ({
  app,
}) => {
  await app.launchApp();
  await app.pressButton('auth.register');

  await flows.fillRegistration(app, '12345');

  await expect(
    app.getText('Enter 20 and 8 more digits, or 30 and 7 more.'),
  ).toBeVisible();
  await expect(app.getByRole('button', 'auth.sendCode')).toBeDisabled();
});

test('3. submitted KYC is pending and appears in the activity', async ({
  app,
}) => {
  await app.launchApp();
  await flows.registerByPhone(app, createPhoneNumber());

  await flows.submitIndividualKyc(app);

  await expect(app.getText('Pending')).toBeVisible();
  await app.pressButton('common.back');
  await expect(app.getText('KYC submitted')).toBeVisible();
});

test('4. a National ID without a back image blocks submit', async ({ app }) => {
  await app.launchApp();
  await flows.registerByPhone(app, createPhoneNumber());
  await flows.fillKycUntilPhotos(app);
  await flows.takeDocumentPhoto(app, 'idDocuments.front.national_id');

  await app.pressButton('idDocuments.submit');

  await expect(
    app.getText('Add a photo of the back of your National ID.'),
  ).toBeInViewport();
});

test('5. Apply is disabled, with the reason, while KYC is pending', async ({
  app,
}) => {
  await flows.launchSignedIn(app, accounts.customers.pending);
  await app.pressRow('home.seeLoans');

  await app.getRow('Business loan').click();

  await expect(
    app.getText('You can apply once your identity is approved.'),
  ).toBeVisible();
  await expect(app.getByRole('button', 'products.apply')).toBeDisabled();
});

test('6. an amount above the maximum shows an error and disables Next', async ({
  app,
}) => {
  await flows.launchSignedIn(app, accounts.customers.approved);
  await flows.openApplicationForm(app);

  await app.fillField('loan.amount', '120,000,000');

  await expect(
    app.getText('Enter an amount within 5,000,000 – 100,000,000 LAK.'),
  ).toBeVisible();
  await expect(app.getByRole('button', 'common.next')).toBeDisabled();
});

test('7. a full submission is listed as submitted, its collateral as unverified', async ({
  app,
  office,
}) => {
  const customer = await createApprovedCustomer(office);
  await flows.launchSignedIn(app, customer.phone);
  await flows.fillApplicationWithLand(app);

  const reference = await flows.declareAndSubmit(app);

  await app.pressButton('tabs.Home');
  await app.openTab('Loans');
  await expect(app.getRow(reference)).toContainText('Submitted');
  await app.openTab('Collateral');
  await expect(app.getRow(flows.LAND_DESCRIPTION)).toContainText('Unverified');
});

test('8. withdrawing updates the status and the timeline', async ({
  app,
  office,
}) => {
  const customer = await createApprovedCustomer(office);
  const { reference } = await submitApplication(customer);
  await flows.launchSignedIn(app, customer.phone);
  await app.openTab('Loans');
  await app.getRow(reference).click();

  await app.pressButton('applicationDetail.withdraw');
  await app.pressButton('applicationDetail.confirmWithdraw');

  await app.waitForText('applicationDetail.nextSteps.withdrawn');
  await expect(app.page.getByRole('listitem')).toContainText([
    'Submitted',
    'Withdrawn',
  ]);
});

test('9. five idle minutes bring up the lock screen', async ({ app }) => {
  await app.page.clock.install();
  await flows.launchSignedIn(app, accounts.customers.approved);
  await app.waitForText('home.recentActivity');

  await app.page.clock.fastForward('05:00');

  await expect(app.getByRole('textbox', 'auth.password')).toBeVisible();
  await expect(app.getText('Recent activity')).toBeHidden();
});

test('10. switching to Lao changes the labels and month names at once', async ({
  app,
  office,
}) => {
  const customer = await createApprovedCustomer(office);
  await flows.launchSignedIn(app, customer.phone);
  await app.openTab('Profile');

  await app.chooseOption('profile.language', 'ລາວ');

  await expect(app.page.getByRole('tab')).toContainText([
    'ໜ້າຫຼັກ',
    'ເງິນກູ້',
    'ຫຼັກຊັບ',
    'ໂປຣໄຟລ໌',
  ]);
  await app.page.getByRole('tab').first().click();
  const monthName = new Date().toLocaleString('lo', {
    month: 'long',
    timeZone: 'Asia/Vientiane',
  });
  await expect(app.getRow('ການຢືນຢັນຕົວຕົນຜ່ານແລ້ວ')).toContainText(monthName);
});

test('11a. offline, Loans shows the cached list under the banner', async ({
  app,
}) => {
  await flows.launchSignedIn(app, accounts.customers.approved);
  await app.waitForText('home.recentActivity');
  await app.setOffline(true);

  await app.openTab('Loans');

  await expect(
    app.getText(/^Offline · last updated today, \d\d:\d\d$/),
  ).toBeVisible();
  await expect(app.getRow('Business loan')).toContainText('25,000,000 LAK');
});

test('11b. offline, submit is blocked', async ({ app }) => {
  await flows.launchSignedIn(app, accounts.customers.approved);
  await flows.openApplicationForm(app);
  await app.setOffline(true);
  await flows.fillApplicationWithoutCollateral(app);

  await app.pressButton('review.submit');

  await expect(
    app.getText('No connection, your draft is saved.'),
  ).toBeVisible();
});

test('12. Profile shows the app version', async ({ app }) => {
  await flows.launchSignedIn(app, accounts.customers.new);

  await app.openTab('Profile');

  await expect(app.getText(`Version ${version} (1)`)).toBeVisible();
});
