import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import type {
  ActivityEventRead,
  IndividualFields,
} from '../../src/services/api/schema';
import {
  addCollateral,
  callApi,
  getApplication,
  submitApplication,
} from '../support/api';
import {
  addNote,
  approveApplication,
  clickButton,
  clickLink,
  createApprovedCustomer,
  disburseApplication,
  expectConfirmation,
  fillFields,
  openConsole,
  openFirstMatch,
  rejectApplication,
  searchList,
  startReview,
} from '../support/console';

async function createApplicationUnderReview(
  page: Page,
  fields?: Partial<IndividualFields>,
) {
  const customer = await createApprovedCustomer(page, fields);
  const { id, reference } = await submitApplication(customer);
  await startReview(page, reference);
  return { customer, id, reference };
}

test.beforeEach(({ page }) => openConsole(page));

test('an officer takes an application to disbursed with the final terms', async ({
  page,
}) => {
  const { customer, id, reference } = await createApplicationUnderReview(page);

  await approveApplication(page, reference, {
    amount: '20.000.000',
    termMonths: '12',
    apr: '26,5',
  });
  await disburseApplication(page, reference);

  expect(await getApplication(customer, id)).toMatchObject({
    status: 'disbursed',
    approvedAmount: 20_000_000,
    approvedTermMonths: 12,
    approvedApr: '26.50',
  });
});

test('a rejection reaches the customer with its reason', async ({ page }) => {
  const { customer, id, reference } = await createApplicationUnderReview(page);

  await rejectApplication(page, reference, {
    reason: 'Existing debt is too high',
  });

  expect(await getApplication(customer, id)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'existing_debt',
  });
});

test('a note appears in the history', async ({ page }) => {
  const { reference } = await createApplicationUnderReview(page);

  await addNote(page, reference, 'Bring your land title.');

  await expect(page.getByRole('region', { name: 'History' })).toContainText(
    'Bring your land title.',
  );
});

test('a correction keeps the earlier terms in the history', async ({
  page,
}) => {
  const { reference } = await createApplicationUnderReview(page);
  await approveApplication(page, reference, { amount: '2,000,000' });

  await clickLink(page, 'Correct terms');
  await fillFields(page, { 'Approved amount': '20,000,000' });
  await clickButton(page, 'Save terms');

  const entries = page
    .getByRole('region', { name: 'History' })
    .getByRole('listitem');
  await expect(entries).toContainText([
    /Terms corrected\s+20,000,000/,
    /Approved\s+2,000,000/,
  ]);
});

test('approving in one tab and rejecting in another gives one decision and one event', async ({
  page,
  context,
}) => {
  const { customer, reference } = await createApplicationUnderReview(page);
  const secondTab = await context.newPage();
  await openFirstMatch(secondTab, 'applications', reference);
  await clickLink(secondTab, 'Reject');
  await secondTab.getByLabel('Reason').selectOption({ label: 'Other' });
  await clickLink(page, 'Approve');

  await clickButton(page, 'Approve with these terms');
  await expectConfirmation(page, 'Application approved');
  await clickButton(secondTab, 'Reject application');

  await expect(secondTab.getByRole('alert')).toContainText(
    'This record changed',
  );
  const events = await callApi<ActivityEventRead[]>(
    customer,
    'GET',
    '/activity',
  );
  const statusEvents = events.filter(({ kind }) => kind === 'app_status');
  expect(statusEvents.map(({ status }) => status)).toEqual([
    'approved',
    'under_review',
  ]);
});

test('the review warns when an item backs another active application', async ({
  page,
}) => {
  const customer = await createApprovedCustomer(page);
  const collateralIds = [(await addCollateral(customer)).id];
  const first = await submitApplication(customer, { collateralIds });
  const second = await submitApplication(customer, { collateralIds });

  await openFirstMatch(page, 'applications', second.reference);

  await expect(
    page.getByText('also backs another active application'),
  ).toContainText(first.reference);
});

test('Export CSV downloads the filtered applications', async ({ page }) => {
  const { reference } = await createApplicationUnderReview(page, {
    fullName: 'ດາວ ແກ້ວມະນີ',
  });
  await searchList(page, 'applications', reference);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickLink(page, 'Export CSV'),
  ]);

  const content = await readFile(await download.path(), 'utf8');
  expect(content.trim().split('\r\n')).toEqual([
    expect.stringMatching(/^reference,status,/),
    expect.stringMatching(`^${reference},under_review,.*,ດາວ ແກ້ວມະນີ,`),
  ]);
});
