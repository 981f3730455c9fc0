import { screen } from '@testing-library/react-native';
import {
  getButton,
  getHeading,
  pressButton,
  queryButton,
} from '../../support/actions';
import { APPLICATION_VALUES, DRAFT_ID } from '../../support/drafts';
import { renderApp, renderSignedInApp } from '../../support/renderApp';
import {
  buildActivityEvent,
  buildApplication,
  buildCollateral,
  buildKyc,
} from '../../support/server/records';
import { createSignedInServices } from '../../support/services';

describe('before KYC is approved', () => {
  beforeEach(() => renderSignedInApp({ kyc: buildKyc({ status: 'pending' }) }));

  it('disables Apply in the empty state', () => {
    expect(getButton('Apply')).toBeDisabled();
  });

  it('disables Apply on a product and shows the reason', async () => {
    await pressButton('See our loans');

    await pressButton('Business loan');

    expect(getButton('Apply')).toBeDisabled();
    expect(
      screen.getByText('You can apply once your identity is approved.'),
    ).toBeOnTheScreen();
  });
});

it('leads an approved customer to the application form', async () => {
  await renderSignedInApp();
  await pressButton('Apply for a loan');
  await pressButton('Business loan');

  await pressButton('Apply');

  expect(getHeading('How much do you need?')).toBeOnTheScreen();
});

it.each([
  [
    'Identity approved',
    'What you sent',
    { kind: 'kyc_decided', refId: 'kyc-1', status: 'approved' },
  ],
  [
    'Application submitted',
    'KD-100482',
    { kind: 'app_submitted', refId: 'application-1', status: 'submitted' },
  ],
  [
    'Collateral added',
    'Land',
    { kind: 'collateral_added', refId: 'collateral-1', status: 'unverified' },
  ],
] as const)(
  'opens the record of the event "%s"',
  async (title, expectedHeading, activity) => {
    await renderSignedInApp({
      activity: [buildActivityEvent(activity)],
      applications: [buildApplication()],
      collateral: [buildCollateral()],
    });

    await pressButton(title);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  },
);

it('opens Loans filtered by the status of a count', async () => {
  await renderSignedInApp({
    applications: [
      buildApplication(),
      buildApplication({
        id: 'application-2',
        reference: 'KD-100007',
        status: 'rejected',
      }),
    ],
  });

  await pressButton('Rejected');

  expect(getButton('KD-100007')).toBeOnTheScreen();
  expect(queryButton('KD-100482')).toBeNull();
});

it('deletes a draft that the server has as submitted, as after a lost response', async () => {
  const services = await createSignedInServices({
    applications: [buildApplication({ id: DRAFT_ID })],
  });
  services.drafts.saveDraft('application', DRAFT_ID, APPLICATION_VALUES);

  await renderApp(services);

  expect(services.drafts.hasDrafts()).toBe(false);
});
