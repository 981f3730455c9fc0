/** An officer's tasks in Kipdee Office, in English. Call `openConsole` on the page first. */
import { expect, type Page } from '@playwright/test';
import type { IndividualFields } from '../../src/services/api/schema';
import { API_URL } from './addresses';
import { registerCustomer, submitKyc, type Customer } from './api';

type List =
  'kyc' | 'applications' | 'collateral' | 'customers' | 'deletion-requests';

interface Rejection {
  /** The option's English label. */
  reason?: string;
  note?: string;
}

/** Values as typed. An omitted field keeps the value that the form suggests. */
interface Terms {
  amount?: string;
  termMonths?: string;
  apr?: string;
}

export async function openConsole(
  page: Page,
  role: 'officer' | 'admin' = 'officer',
) {
  await page.goto(`${API_URL}/dev/console-sign-in?role=${role}`);
  await page.goto(`${API_URL}/console/?lang=en`);
}

export async function clickButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function clickLink(page: Page, name: string) {
  await page.getByRole('link', { name, exact: true }).click();
}

export async function fillFields(
  page: Page,
  valuesByLabel: Record<string, string | undefined>,
) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    if (value !== undefined) {
      await page.getByLabel(label, { exact: true }).fill(value);
    }
  }
}

export async function fillNote(page: Page, note?: string) {
  await fillFields(page, { 'Note (the customer sees this)': note });
}

export async function expectConfirmation(page: Page, message: string) {
  await expect(page.getByRole('status')).toContainText(message);
}

export async function searchList(page: Page, list: List, text: string) {
  await page.goto(`${API_URL}/console/${list}`);
  await page.getByRole('searchbox').fill(text);
  await clickButton(page, 'Search');
  await page.waitForURL(/search=/);
}

export async function openFirstMatch(page: Page, list: List, text: string) {
  await searchList(page, list, text);
  await page.getByRole('table').getByRole('link').first().click();
  await page.waitForURL(`**/console/${list}/*`);
}

export async function approveKyc(page: Page, phone: string) {
  await openFirstMatch(page, 'kyc', phone);
  await clickButton(page, 'Approve and open next');
  await expectConfirmation(page, 'Identity check approved');
}

export async function rejectKyc(
  page: Page,
  phone: string,
  { reason = 'The photo is not clear', note }: Rejection = {},
) {
  await openFirstMatch(page, 'kyc', phone);
  await page.getByLabel('Reason, if rejecting').selectOption({ label: reason });
  await fillNote(page, note);
  await clickButton(page, 'Reject');
  await expectConfirmation(page, 'Identity check rejected');
}

export async function createApprovedCustomer(
  page: Page,
  fields?: Partial<IndividualFields>,
): Promise<Customer> {
  const customer = await registerCustomer();
  await submitKyc(customer, fields);
  await approveKyc(page, customer.phone);
  return customer;
}

export async function startReview(
  page: Page,
  reference: string,
  note?: string,
) {
  await openFirstMatch(page, 'applications', reference);
  await fillNote(page, note);
  await clickButton(page, 'Start review');
  await expectConfirmation(page, 'Review started');
}

export async function addNote(page: Page, reference: string, note: string) {
  await openFirstMatch(page, 'applications', reference);
  await fillNote(page, note);
  await clickButton(page, 'Add note');
  await expectConfirmation(page, 'Note added');
}

/** The application must be under review. */
export async function approveApplication(
  page: Page,
  reference: string,
  terms: Terms = {},
) {
  await openFirstMatch(page, 'applications', reference);
  await clickLink(page, 'Approve');
  await fillFields(page, {
    'Approved amount': terms.amount,
    'Approved term': terms.termMonths,
    'Approved APR': terms.apr,
  });
  await clickButton(page, 'Approve with these terms');
  await expectConfirmation(page, 'Application approved');
}

/** The application must be under review. */
export async function rejectApplication(
  page: Page,
  reference: string,
  { reason = 'The income is too low', note }: Rejection = {},
) {
  await openFirstMatch(page, 'applications', reference);
  await clickLink(page, 'Reject');
  await page.getByLabel('Reason').selectOption({ label: reason });
  await fillNote(page, note);
  await clickButton(page, 'Reject application');
  await expectConfirmation(page, 'Application rejected');
}

export async function disburseApplication(page: Page, reference: string) {
  await openFirstMatch(page, 'applications', reference);
  await clickLink(page, 'Mark disbursed');
  await clickButton(page, 'Confirm disbursement');
  await expectConfirmation(page, 'Loan marked as disbursed');
}

/** Verifies the customer's least recently changed item. */
export async function verifyCollateral(page: Page, phone: string) {
  await openFirstMatch(page, 'collateral', phone);
  await clickButton(page, 'Verify');
  await expectConfirmation(page, 'Collateral verified');
}

/** Rejects the customer's least recently changed item. */
export async function rejectCollateral(
  page: Page,
  phone: string,
  note: string,
) {
  await openFirstMatch(page, 'collateral', phone);
  await fillNote(page, note);
  await clickButton(page, 'Reject');
  await expectConfirmation(page, 'Collateral rejected');
}

/** Needs `openConsole(page, 'admin')`. */
export async function completeDeletion(page: Page, phone: string) {
  await openFirstMatch(page, 'deletion-requests', phone);
  await page.getByLabel('I understand that this cannot be undone').check();
  await clickButton(page, 'Erase data and close account');
  await expectConfirmation(page, 'Deletion completed');
}
