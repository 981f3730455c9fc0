import { test as base, expect, type Page } from '@playwright/test';
import {
  clickButton,
  clickLink,
  expectConfirmation,
  openConsole,
} from '../support/console';
import {
  completeFirstSignIn,
  completeSecondSignIn,
  createStaffAccount,
  submitPassword,
} from './staffAccounts';

const test = base.extend<{ adminPage: Page }>({
  adminPage: async ({ browser }, provide) => {
    const adminPage = await browser.newPage();
    await openConsole(adminPage, 'admin');
    await provide(adminPage);
    await adminPage.close();
  },
});

const getHeading = (page: Page) => page.getByRole('heading', { level: 1 });

async function openStaffMember(adminPage: Page, name: string) {
  await clickLink(adminPage, 'Staff');
  await clickLink(adminPage, name);
}

test('an enrolled officer signs in with a password and a TOTP code', async ({
  page,
  adminPage,
}) => {
  const account = await createStaffAccount(adminPage);
  const totp = await completeFirstSignIn(page, account);
  await clickButton(page, 'Sign out');
  await expect(getHeading(page)).toHaveText('Sign in');

  await completeSecondSignIn(page, account, totp);

  await expect(getHeading(page)).toHaveText('Overview');
});

test('deactivation signs an officer out at once', async ({
  page,
  adminPage,
}) => {
  const account = await createStaffAccount(adminPage);
  await completeFirstSignIn(page, account);
  await openStaffMember(adminPage, account.name);

  await clickLink(adminPage, 'Deactivate account');
  await clickButton(adminPage, 'Deactivate account');
  await expectConfirmation(adminPage, 'Staff member deactivated');

  await page.reload();
  await expect(getHeading(page)).toHaveText('Sign in');
});

test('after a reset, the temporary password leads to a new enrolment', async ({
  page,
  adminPage,
}) => {
  const account = await createStaffAccount(adminPage);
  await completeFirstSignIn(page, account);
  await openStaffMember(adminPage, account.name);

  await clickLink(adminPage, 'Reset password and authenticator');
  await clickButton(adminPage, 'Reset');

  const password = await adminPage.getByLabel('Temporary password').innerText();
  await submitPassword(page, { ...account, password });
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
});

test('the last administrator cannot be deactivated', async ({ adminPage }) => {
  await openStaffMember(adminPage, 'Vanh Sisoulath');

  await clickLink(adminPage, 'Deactivate account');
  await clickButton(adminPage, 'Deactivate account');

  await expect(adminPage.getByRole('alert')).toContainText(
    'This is the last administrator',
  );
});

test('the audit log filters by staff member', async ({ page, adminPage }) => {
  const account = await createStaffAccount(adminPage);
  await completeFirstSignIn(page, account);
  await clickLink(adminPage, 'Audit log');

  await adminPage
    .getByLabel('Staff member', { exact: true })
    .selectOption({ label: account.name });
  await clickButton(adminPage, 'Filter');

  await expect(adminPage.locator('tbody tr')).toHaveText([
    /Password changed/,
    /Signed in/,
  ]);
});
