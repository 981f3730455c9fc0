import { expect, test } from '@playwright/test';
import { addCollateral, submitApplication } from '../support/api';
import {
  clickLink,
  createApprovedCustomer,
  openConsole,
  openFirstMatch,
} from '../support/console';
import { visitEveryPage } from './visitEveryPage';

test('no page throws or violates its Content-Security-Policy', async ({
  page,
}) => {
  test.slow();
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (/Content.Security.Policy/.test(message.text())) {
      errors.push(message.text());
    }
  });

  await visitEveryPage(page, 'en', async name =>
    expect(errors, name).toEqual([]),
  );
});

test('the language link switches this page and later ones to Lao', async ({
  page,
}) => {
  await openConsole(page);

  await clickLink(page, 'ພາສາລາວ');
  await clickLink(page, 'ລູກຄ້າ');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('ລູກຄ້າ');
});

test('a card on the overview shows the longest wait and opens its queue', async ({
  page,
}) => {
  await openConsole(page);

  await page
    .getByRole('link', { name: /Identity checks \d+ Longest wait/ })
    .click();

  await expect(page).toHaveURL('/console/kyc');
});

test('the customer page shows the identity, applications and collateral', async ({
  page,
}) => {
  await openConsole(page);
  const customer = await createApprovedCustomer(page);
  await addCollateral(customer);
  const { reference } = await submitApplication(customer);

  await openFirstMatch(page, 'customers', reference);

  await expect(
    page.getByRole('region', { name: 'Identity check' }),
  ).toContainText('15 May 1990');
  await expect(
    page.getByRole('region', { name: 'Applications' }),
  ).toContainText(reference);
  await expect(page.getByRole('region', { name: 'Collateral' })).toContainText(
    'Rice field, Xaythany',
  );
});
