import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import {
  clickButton,
  clickLink,
  expectConfirmation,
  fillFields,
  openConsole,
} from '../support/console';

const PRODUCT_FIELDS = {
  'Name in Lao': 'ເງິນກູ້ການສຶກສາ',
  'Minimum amount': '1,000,000',
  'Maximum amount': '20,000,000',
  'Minimum term': '6',
  'Maximum term': '24',
  'Maximum APR': '28',
  'Example amount': '10,000,000',
  'Example term': '12',
  'Monthly repayment': '951,000',
  'Total fees': '100,000',
  'Total repayable': '11,512,000',
};

/** Fills the New product form and returns the product's unique name. */
async function fillNewProduct(
  page: Page,
  overrides: Partial<typeof PRODUCT_FIELDS> = {},
) {
  const name = `School fees ${randomUUID().slice(0, 8)}`;
  await clickLink(page, 'Products');
  await clickLink(page, 'New product');
  await page.getByLabel('Category').selectOption({ label: 'Education' });
  await fillFields(page, {
    ...PRODUCT_FIELDS,
    'Name in English': name,
    ...overrides,
  });
  return name;
}

test.beforeEach(({ page }) => openConsole(page, 'admin'));

test('an administrator creates, edits and deactivates a product', async ({
  page,
}) => {
  const name = await fillNewProduct(page);
  await clickButton(page, 'Save product');
  await expectConfirmation(page, 'Product created');

  await clickLink(page, name);
  await fillFields(page, { 'Maximum APR': '29.5' });
  await page.getByLabel('Active').uncheck();
  await clickButton(page, 'Save product');

  await expect(page.getByRole('row', { name })).toContainText(
    /29\.5%\s+Inactive/,
  );
});

test('an example that understates the APR is refused and the input stays', async ({
  page,
}) => {
  const name = await fillNewProduct(page, { 'Maximum APR': '12' });

  await clickButton(page, 'Save product');

  await expect(
    page.getByLabel('Monthly repayment'),
  ).toHaveAccessibleDescription('Enter a number from 833,333 to 879,604.');
  await expect(page.getByLabel('Name in English')).toHaveValue(name);
});

for (const [label, value, isWarningExpected] of [
  ['Maximum APR', '36', false],
  ['Maximum APR', '36.5', true],
  ['Minimum term', '3', false],
  ['Minimum term', '2', true],
] as const) {
  test(`${label} ${value} ${isWarningExpected ? 'shows' : 'hides'} the app store warning`, async ({
    page,
  }) => {
    await page.goto('/console/products/new');

    await fillFields(page, { [label]: value });

    await expect(page.getByText('App stores refuse')).toBeVisible({
      visible: isWarningExpected,
    });
  });
}
