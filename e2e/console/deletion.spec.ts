import { expect, test } from '@playwright/test';
import {
  listMessages,
  registerCustomer,
  requestDeletion,
  submitApplication,
} from '../support/api';
import {
  approveApplication,
  clickButton,
  clickLink,
  completeDeletion,
  createApprovedCustomer,
  expectConfirmation,
  openConsole,
  openFirstMatch,
  searchList,
  startReview,
} from '../support/console';

test.beforeEach(({ page }) => openConsole(page, 'admin'));

test('completing a request removes the customer and sends a confirmation', async ({
  page,
}) => {
  const customer = await createApprovedCustomer(page);
  await requestDeletion(customer);

  await completeDeletion(page, customer.phone);

  await searchList(page, 'customers', customer.phone);
  await expect(page.getByText('No matches')).toBeVisible();
  await expect
    .poll(() => listMessages(customer.phone))
    .toContainEqual(expect.stringContaining('account is closed'));
});

test('the request lists an approved loan as kept', async ({ page }) => {
  const customer = await createApprovedCustomer(page);
  const { reference } = await submitApplication(customer);
  await startReview(page, reference);
  await approveApplication(page, reference);
  await requestDeletion(customer);

  await openFirstMatch(page, 'deletion-requests', customer.phone);

  await expect(
    page.getByRole('region', { name: 'What is kept' }),
  ).toContainText(reference);
});

test('an undecided application blocks the request', async ({ page }) => {
  const customer = await createApprovedCustomer(page);
  const { reference } = await submitApplication(customer);
  await requestDeletion(customer);

  await openFirstMatch(page, 'deletion-requests', customer.phone);

  await expect(
    page.getByRole('region', { name: 'Complete the request' }),
  ).toContainText(reference);
  await expect(page.getByRole('button', { name: 'Erase data' })).toBeHidden();
});

test('an administrator records a request for a customer without the app', async ({
  page,
}) => {
  const customer = await registerCustomer();
  await openFirstMatch(page, 'customers', customer.phone);

  await clickLink(page, 'Record a deletion request');
  await clickButton(page, 'Record the request');

  await expectConfirmation(page, 'Deletion request recorded');
});
