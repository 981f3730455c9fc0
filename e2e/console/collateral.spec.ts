import { expect, test } from '@playwright/test';
import { addCollateral, callApi, registerCustomer } from '../support/api';
import {
  clickButton,
  openConsole,
  openFirstMatch,
  rejectCollateral,
  verifyCollateral,
} from '../support/console';

test.beforeEach(({ page }) => openConsole(page));

test('an officer verifies an item', async ({ page }) => {
  const customer = await registerCustomer();
  const { id } = await addCollateral(customer);

  await verifyCollateral(page, customer.phone);

  expect(await callApi(customer, 'GET', `/collateral/${id}`)).toMatchObject({
    status: 'verified',
  });
});

test('a rejection reaches the customer with its note', async ({ page }) => {
  const customer = await registerCustomer();
  const { id } = await addCollateral(customer);

  await rejectCollateral(page, customer.phone, 'The title names someone else.');

  expect(await callApi(customer, 'GET', `/collateral/${id}`)).toMatchObject({
    status: 'rejected',
    officerNote: 'The title names someone else.',
  });
});

test('verifying an item that the customer has since edited is refused', async ({
  page,
}) => {
  const customer = await registerCustomer();
  const { id } = await addCollateral(customer);
  await openFirstMatch(page, 'collateral', customer.phone);
  await callApi(customer, 'PATCH', `/collateral/${id}`, {
    estimatedValue: 900_000_000,
  });

  await clickButton(page, 'Verify');

  await expect(page.getByRole('alert')).toContainText('This record changed');
  await expect(page.getByRole('region', { name: 'Details' })).toContainText(
    '900,000,000',
  );
  expect(await callApi(customer, 'GET', `/collateral/${id}`)).toMatchObject({
    status: 'unverified',
  });
});
