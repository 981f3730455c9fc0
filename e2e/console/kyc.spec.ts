import { randomUUID } from 'node:crypto';
import { expect, test, type Locator, type Page } from '@playwright/test';
import {
  createDocumentNumber,
  getKyc,
  registerCustomer,
  submitKyc,
} from '../support/api';
import {
  clickButton,
  clickLink,
  expectConfirmation,
  fillNote,
  openConsole,
  openFirstMatch,
  rejectKyc,
} from '../support/console';

async function openPendingProfile(page: Page) {
  const customer = await registerCustomer();
  const profile = await submitKyc(customer);
  await openFirstMatch(page, 'kyc', customer.phone);
  return profile;
}

async function pressTabUntilFocused(target: Locator) {
  const pressTab = async () => {
    await target.page().keyboard.press('Tab');
    return target.evaluate(element => element.matches(':focus'));
  };
  await expect.poll(pressTab, { intervals: [0] }).toBe(true);
}

const getPhoto = (page: Page) =>
  page.getByRole('img', { name: 'Document photo' });

test.beforeEach(({ page }) => openConsole(page));

test('approving takes one click per customer after the first', async ({
  page,
}) => {
  const surname = randomUUID();
  const names = ['Anou', 'Boun', 'Chan'].map(name => `${name} ${surname}`);
  const customers = [];
  for (const fullName of names) {
    const customer = await registerCustomer();
    await submitKyc(customer, { fullName });
    customers.push(customer);
  }
  await openFirstMatch(page, 'kyc', surname);

  for (const name of names) {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    await clickButton(page, 'Approve and open next');
  }

  await expect(page).toHaveURL('/console/kyc');
  const profiles = await Promise.all(customers.map(getKyc));
  expect(profiles.map(({ status }) => status)).toEqual([
    'approved',
    'approved',
    'approved',
  ]);
});

test('a rejection reaches the customer with its reason and note', async ({
  page,
}) => {
  const customer = await registerCustomer();
  await submitKyc(customer);

  await rejectKyc(page, customer.phone, {
    reason: 'The document has expired',
    note: 'ກະລຸນາໃຊ້ບັດໃໝ່',
  });

  expect(await getKyc(customer)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'document_expired',
    officerNote: 'ກະລຸນາໃຊ້ບັດໃໝ່',
  });
});

test('rejecting without a reason focuses the reason and keeps the note', async ({
  page,
}) => {
  await openPendingProfile(page);
  await fillNote(page, 'Too dark');

  await clickButton(page, 'Reject');

  const reason = page.getByLabel('Reason, if rejecting');
  await expect(reason).toHaveAccessibleDescription(
    'Choose a reason for the rejection.',
  );
  await expect(reason).toBeFocused();
  await expect(page.getByLabel('Note')).toHaveValue('Too dark');
});

test('a duplicate document number links to a comparison', async ({ page }) => {
  const number = createDocumentNumber();
  await submitKyc(await registerCustomer(), { fullName: 'Anou' }, { number });
  await submitKyc(await registerCustomer(), { fullName: 'Boun' }, { number });
  await openFirstMatch(page, 'kyc', number);

  await clickLink(page, 'Compare');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Anou',
    'Boun',
  ]);
});

test('Back loads the back of the document', async ({ page }) => {
  const { document } = await openPendingProfile(page);

  await clickButton(page, 'Back');

  await expect(getPhoto(page)).toHaveAttribute(
    'src',
    `/console/photos/${document.backKey}`,
  );
  await expect(getPhoto(page)).toHaveJSProperty('naturalWidth', 800);
});

test('a photo that fails to load shows a warning', async ({ page }) => {
  await page.route('**/console/photos/*', route => route.abort());

  await openPendingProfile(page);

  await expect(page.getByRole('alert')).toContainText('The photo did not load');
});

test('Rotate turns the photo by 90 degrees', async ({ page }) => {
  await openPendingProfile(page);

  await clickButton(page, 'Rotate');

  await expect(getPhoto(page)).toHaveCSS('rotate', '90deg');
});

test('Zoom in doubles the width of the photo', async ({ page }) => {
  await openPendingProfile(page);
  const getWidth = () => getPhoto(page).evaluate(image => image.clientWidth);
  const initialWidth = await getWidth();

  await clickButton(page, 'Zoom in');

  expect((await getWidth()) / initialWidth).toBeCloseTo(2, 0);
});

test('an officer approves with the keyboard alone', async ({ page }) => {
  const customer = await registerCustomer();
  await submitKyc(customer);
  await page.goto('/console/kyc');

  await pressTabUntilFocused(page.getByRole('searchbox'));
  await page.keyboard.type(`${customer.phone}\n`);
  await page.waitForURL(/search=/);
  await pressTabUntilFocused(page.getByRole('link', { name: 'Dao Keomany' }));
  await page.keyboard.press('Enter');
  await page.waitForURL('**/console/kyc/*');
  await pressTabUntilFocused(
    page.getByRole('button', { name: 'Approve and open next' }),
  );
  await page.keyboard.press('Enter');

  await expectConfirmation(page, 'Identity check approved');
});
