import { screen } from '@testing-library/react-native';
import type { ApplicationRead } from '../../../src/services/api/schema';
import {
  getField,
  openTab,
  pressButton,
  queryButton,
} from '../../support/actions';
import { renderSignedInApp } from '../../support/renderApp';
import {
  buildApplication,
  buildCollateral,
} from '../../support/server/records';

async function openApplication(overrides: Partial<ApplicationRead>) {
  const app = await renderSignedInApp({
    applications: [buildApplication(overrides)],
    collateral: [buildCollateral()],
  });
  await openTab('Loans');
  await pressButton('KD-100482');
  return app;
}

it.each(['submitted', 'under_review'] as const)(
  'withdraws an application with status=%s and updates the timeline',
  async status => {
    await openApplication({ status });
    await pressButton('Withdraw application');

    await pressButton('Yes, withdraw');

    expect(
      screen.getByRole('listitem', { name: 'Withdrawn' }),
    ).toBeOnTheScreen();
  },
);

it('offers no withdrawal after the decision', async () => {
  await openApplication({ status: 'approved' });

  expect(queryButton('Withdraw application')).toBeNull();
});

it('shows the approved terms beside the requested terms', async () => {
  await openApplication({
    status: 'approved',
    approvedAmount: 20_000_000,
    approvedTermMonths: 12,
    approvedApr: '26.50',
  });

  expect(screen.root).toHaveTextContent(
    /You asked for.*We approved.*25,000,000 LAK.*20,000,000 LAK.*18 months.*12 months.*30%.*26\.5%/,
  );
});

it('shows the translated reason and the note of a rejection', async () => {
  await openApplication({
    status: 'rejected',
    rejectionReason: 'existing_debt',
    officerNote: 'Apply again in June.',
  });

  expect(screen.getByText('Your existing debt is too high')).toBeOnTheScreen();
  expect(screen.getByText('Apply again in June.')).toBeOnTheScreen();
});

describe('Apply again', () => {
  it.each(['rejected', 'withdrawn'] as const)(
    'opens a form with the details of an application with status=%s',
    async status => {
      await openApplication({ status });

      await pressButton('Apply again with these details');

      expect(getField('Amount')).toHaveDisplayValue('25,000,000');
    },
  );

  it('creates a second application with the same collateral', async () => {
    const { server } = await openApplication({
      status: 'rejected',
      collateralIds: ['collateral-1'],
    });
    await pressButton('Apply again with these details');

    await pressButton('Save Draft');

    expect(server.records.applications).toMatchObject([
      { status: 'draft', collateralIds: ['collateral-1'] },
      { status: 'rejected' },
    ]);
  });
});
