import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { TOTP } from 'otpauth';
import {
  clickButton,
  expectConfirmation,
  fillFields,
} from '../support/console';

export interface StaffAccount {
  name: string;
  email: string;
  password: string;
}

const CHOSEN_PASSWORD = 'mekong-river-42';

export function createStaffEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns an officer's account with its temporary password. */
export async function createStaffAccount(
  adminPage: Page,
): Promise<StaffAccount> {
  const email = createStaffEmail();
  const name = `Somsak ${email.slice(0, 8)}`;
  await adminPage.goto('/console/staff/new');
  await fillFields(adminPage, { Name: name, Email: email });
  await clickButton(adminPage, 'Save');
  const password = await adminPage.getByLabel('Temporary password').innerText();
  return { name, email, password };
}

export async function submitPassword(
  page: Page,
  { email, password }: StaffAccount,
  signInUrl = '/console/sign-in',
) {
  await page.goto(signInUrl);
  await fillFields(page, { Email: email, Password: password });
  await clickButton(page, 'Continue');
}

async function submitCode(page: Page, code: string) {
  await fillFields(page, { '6-digit code': code });
  await clickButton(page, 'Sign in');
}

/** Enrols an authenticator, replaces the password with `CHOSEN_PASSWORD`, and stays signed in. */
export async function completeFirstSignIn(
  page: Page,
  account: StaffAccount,
): Promise<TOTP> {
  await submitPassword(page, account);
  const secret = await page
    .getByLabel('Or type this key into the app')
    .innerText();
  const totp = new TOTP({ secret });
  await submitCode(page, totp.generate());
  await fillFields(page, {
    'Current password': account.password,
    'New password': CHOSEN_PASSWORD,
    'Repeat the new password': CHOSEN_PASSWORD,
  });
  await clickButton(page, 'Change password');
  await expectConfirmation(page, 'Password changed');
  return totp;
}

/** Signs in from the open sign-in page, after `completeFirstSignIn`. */
export async function completeSecondSignIn(
  page: Page,
  account: StaffAccount,
  totp: TOTP,
) {
  await submitPassword(
    page,
    { ...account, password: CHOSEN_PASSWORD },
    page.url(),
  );
  // Enrolment used the current time step, and a code is single-use.
  await submitCode(
    page,
    totp.generate({ timestamp: Date.now() + totp.period * 1000 }),
  );
}
