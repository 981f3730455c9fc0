/** Opens each page and state of the console, for the accessibility test and the screenshots. */
import { expect, type Page } from '@playwright/test';
import accounts from '../../dev/accounts.json';
import type { Language } from '../../src/services/api/schema';
import {
  addCollateral,
  callApi,
  getKyc,
  registerCustomer,
  requestDeletion,
  submitApplication,
  submitKyc,
} from '../support/api';
import {
  approveApplication,
  completeDeletion,
  createApprovedCustomer,
  openConsole,
  openFirstMatch,
  rejectCollateral,
  rejectKyc,
  startReview,
} from '../support/console';
import { createStaffEmail } from './staffAccounts';

type Visitor = (pageName: string) => Promise<unknown>;

async function findLinkUrl(page: Page, listUrl: string, name: string) {
  await page.goto(listUrl);
  return `${await page.getByRole('link', { name, exact: true }).getAttribute('href')}`;
}

/** Creates the records that the pages show, and returns each page's URL by name. */
async function arrangePages(page: Page): Promise<Record<string, string>> {
  const borrower = await createApprovedCustomer(page);
  const profile = await getKyc(borrower);
  const collateral = await addCollateral(borrower);
  const collateralIds = [collateral.id];
  const approved = await submitApplication(borrower, { collateralIds });
  await startReview(page, approved.reference);
  await approveApplication(page, approved.reference, { amount: '20,000,000' });
  const underReview = await submitApplication(borrower, { collateralIds });
  await startReview(page, underReview.reference, 'We will call you tomorrow.');
  const submitted = await submitApplication(borrower);
  const blockedDeletion = await requestDeletion(borrower);

  const duplicate = await registerCustomer();
  const pending = await submitKyc(
    duplicate,
    { fullName: 'ນ້ອຍ ພົມມະຈັນ' },
    { number: profile.document.number },
  );
  await rejectKyc(page, duplicate.phone, { note: 'Please use daylight.' });
  await callApi(duplicate, 'POST', '/kyc/submit');
  const rejectedItem = await addCollateral(duplicate);
  await rejectCollateral(
    page,
    duplicate.phone,
    'The title names someone else.',
  );
  const openDeletion = await requestDeletion(duplicate);

  const closed = await registerCustomer();
  const doneDeletion = await requestDeletion(closed);
  await completeDeletion(page, closed.phone);

  await openFirstMatch(page, 'customers', (await registerCustomer()).phone);
  const newCustomerUrl = page.url();
  const staffUrl = await findLinkUrl(page, '/console/staff', 'Kham Vongsa');
  return {
    overview: '/console/',
    'kyc-queue': '/console/kyc',
    'kyc-no-matches': '/console/kyc?search=nobody',
    'kyc-review': `/console/kyc/${pending.id}`,
    'kyc-approved': `/console/kyc/${profile.id}`,
    'kyc-compare': `/console/kyc/${pending.id}/compare`,
    'application-queue': '/console/applications?status=all',
    'application-submitted': `/console/applications/${submitted.id}`,
    'application-under-review': `/console/applications/${underReview.id}`,
    'application-approve': `/console/applications/${underReview.id}/approve`,
    'application-reject': `/console/applications/${underReview.id}/reject`,
    'application-approved': `/console/applications/${approved.id}`,
    'application-correct-terms': `/console/applications/${approved.id}/correct-terms`,
    'application-disburse': `/console/applications/${approved.id}/disburse`,
    'application-status-changed': `/console/applications/${approved.id}/reject`,
    'collateral-queue': '/console/collateral',
    'collateral-review': `/console/collateral/${collateral.id}`,
    'collateral-rejected': `/console/collateral/${rejectedItem.id}`,
    customers: '/console/customers',
    customer: await findLinkUrl(
      page,
      `/console/kyc/${profile.id}`,
      'Open customer',
    ),
    'customer-new': newCustomerUrl,
    'deletion-queue': '/console/deletion-requests?status=all',
    'deletion-new': await findLinkUrl(
      page,
      newCustomerUrl,
      'Record a deletion request',
    ),
    'deletion-open': `/console/deletion-requests/${openDeletion.id}`,
    'deletion-blocked': `/console/deletion-requests/${blockedDeletion.id}`,
    'deletion-done': `/console/deletion-requests/${doneDeletion.id}`,
    products: '/console/products',
    product: await findLinkUrl(page, '/console/products', 'Business loan'),
    'product-new': '/console/products/new',
    staff: '/console/staff',
    'staff-new': '/console/staff/new',
    'staff-member': staffUrl,
    'staff-reset': `${staffUrl}/reset`,
    'staff-deactivate': `${staffUrl}/deactivate`,
    'staff-reactivate': `${staffUrl}/reactivate`,
    'audit-log': '/console/audit-log',
    password: '/console/password',
    'not-found': '/console/missing',
    'sign-in': '/console/sign-in',
    privacy: '/privacy',
    'delete-account': '/delete-account',
  };
}

/** Selects by field name, which is the same in both languages. */
async function submitForm(
  page: Page,
  url: string,
  valuesByName: Record<string, string>,
) {
  await page.goto(url);
  for (const [name, value] of Object.entries(valuesByName)) {
    await page.locator(`[name="${name}"]`).fill(value);
  }
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('main').getByRole('button').click(),
  ]);
}

async function visitFormResults(page: Page, visit: Visitor) {
  await submitForm(page, '/console/products/new', { max_apr: '48' });
  await visit('product-errors');

  const email = createStaffEmail();
  await submitForm(page, '/console/staff/new', {
    name: 'Bounmy Sayasone',
    email,
  });
  await visit('staff-credentials');

  const password = await page.locator('output').innerText();
  await submitForm(page, '/console/sign-in', { email, password: 'wrong' });
  await visit('sign-in-refused');
  await submitForm(page, '/console/sign-in', { email, password });
  await visit('sign-in-enrolment');
  await submitForm(page, '/console/sign-in', {
    email: accounts.staff.officer,
    password: accounts.password,
  });
  await visit('sign-in-code');
}

export async function visitEveryPage(
  page: Page,
  language: Language,
  visit: Visitor,
) {
  await openConsole(page, 'admin');
  const urlsByName = await arrangePages(page);
  await page.goto(`/console/?lang=${language}`);
  for (const [name, url] of Object.entries(urlsByName)) {
    const response = await page.goto(url);
    expect(response?.status(), name).toBe(name === 'not-found' ? 404 : 200);
    await visit(name);
  }
  await visitFormResults(page, visit);
}
