import type { Collateral } from '../../src/services/api/collateral';
import type { ActivityEventRead } from '../../src/services/api/schema';
import { callApi, registerCustomer, requestDeletion } from '../support/api';
import { completeDeletion, createApprovedCustomer } from '../support/console';
import { expect, test } from '../support/fixtures';
import * as flows from '../support/flows';

test('collateral entered offline is saved once after a restart', async ({
  app,
}) => {
  const customer = await registerCustomer();
  await flows.launchSignedIn(app, customer.phone);
  await app.openTab('Collateral');
  await app.waitForText('collateral.emptyTitle');
  await app.setOffline(true);
  await app.pressButton('collateral.add');
  await flows.fillLandCollateral(app);
  await app.page.goto('about:blank');
  await app.setOffline(false);
  await app.restartApp();
  await flows.unlockWithPassword(app);

  await app.pressButton('common.save');

  await app.waitForText('collateral.saved');
  const items = await callApi<Collateral[]>(customer, 'GET', '/collateral');
  expect(items.map(item => [item.description, item.photoKeys.length])).toEqual([
    [flows.LAND_DESCRIPTION, 2],
  ]);
});

test('submitting again after a lost response records one event', async ({
  app,
  office,
}) => {
  const customer = await createApprovedCustomer(office);
  await flows.launchSignedIn(app, customer.phone);
  await flows.openApplicationForm(app);
  await flows.fillApplicationWithoutCollateral(app);
  await app.page.route(
    '**/submit',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await app.pressButton('review.submit');

  await app.pressButton('common.retry');

  await app.waitForText('sent.title');
  const events = await callApi<ActivityEventRead[]>(
    customer,
    'GET',
    '/activity',
  );
  expect(events.filter(({ kind }) => kind === 'app_submitted')).toHaveLength(1);
});

test('a completed deletion removes the account from the open app', async ({
  app,
  office,
}) => {
  const customer = await registerCustomer();
  await requestDeletion(customer);
  await flows.launchSignedIn(app, customer.phone);

  await completeDeletion(office, customer.phone);

  await app.waitForText('welcome.title');
  expect(
    await app.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toContain(customer.phone);
});
