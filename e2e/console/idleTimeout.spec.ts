import { expect, test, type Page } from '@playwright/test';
import { registerCustomer, submitKyc } from '../support/api';
import {
  clickButton,
  fillNote,
  openConsole,
  openFirstMatch,
} from '../support/console';
import {
  completeFirstSignIn,
  completeSecondSignIn,
  createStaffAccount,
} from './staffAccounts';

async function signInNewOfficer(page: Page) {
  await openConsole(page, 'admin');
  const account = await createStaffAccount(page);
  return { account, totp: await completeFirstSignIn(page, account) };
}

async function rejectKycWithoutSession(page: Page) {
  const customer = await registerCustomer();
  await submitKyc(customer);
  await openFirstMatch(page, 'kyc', customer.phone);
  await page.getByLabel('Reason').selectOption('document_expired');
  await fillNote(page, 'Too dark');
  await page.context().clearCookies({ name: 'kipdee_staff_token' });
  await clickButton(page, 'Reject');
  await page.waitForURL('**/console/sign-in?*');
}

test('a form submitted without a session reopens with its input after sign-in', async ({
  page,
}) => {
  const { account, totp } = await signInNewOfficer(page);
  await rejectKycWithoutSession(page);

  await completeSecondSignIn(page, account, totp);

  await expect(page.getByLabel('Reason')).toHaveValue('document_expired');
  await expect(page.getByLabel('Note')).toHaveValue('Too dark');
});

test('another staff member does not get the unsent input', async ({ page }) => {
  const { account, totp } = await signInNewOfficer(page);
  await openConsole(page, 'admin');
  await rejectKycWithoutSession(page);

  await completeSecondSignIn(page, account, totp);

  await page.waitForURL('**/console/kyc/*');
  await expect(page.getByLabel('Note')).toHaveValue('');
});
