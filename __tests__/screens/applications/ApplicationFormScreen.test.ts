import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  fillField,
  getAlert,
  getButton,
  getField,
  openTab,
  pressButton,
  queryButton,
  restartAndUnlock,
  setConnected,
} from '../../support/actions';
import {
  ERROR_DELAY_MS,
  fillApplicationForm,
  renderApplicationForm,
} from '../../support/forms';
import {
  advanceTime,
  renderSignedInApp,
  runAndFlush,
} from '../../support/renderApp';
import { buildDraftApplication } from '../../support/server/records';

it('shows the indicative payment at the maximum APR', async () => {
  await renderApplicationForm();

  await fillApplicationForm();

  expect(screen.getByText('1,742,000 LAK')).toBeOnTheScreen();
});

it('opens a schedule with one row for each month', async () => {
  await renderApplicationForm();
  await fillField('Amount', '25,000,000');

  await pressButton('Schedule');

  expect(screen.getAllByText(/^Still to repay/)).toHaveLength(12);
});

it('shows an error and disables Next when the amount exceeds maxAmount', async () => {
  await renderApplicationForm();

  await fillField('Amount', '120,000,000');
  await advanceTime(ERROR_DELAY_MS);

  expect(
    getAlert('Enter an amount within 1,000,000 – 100,000,000 LAK.'),
  ).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
});

it('gives Next an explicit disabled=false, which Android needs, after a correction', async () => {
  await renderApplicationForm();
  await fillField('Amount', '120,000,000');

  await fillField('Amount', '25,000,000');

  expect(getButton('Next').props.accessibilityState.disabled).toBe(false);
});

it('announces the new term after a step button', async () => {
  await renderApplicationForm();

  await pressButton('One month more');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '13 months',
  );
});

it('regroups the amount after a typed digit', async () => {
  await renderApplicationForm();
  await fillField('Amount', '500');

  await fillField('Amount', '5000');

  expect(getField('Amount')).toHaveDisplayValue('5,000');
});

it('reopens the draft with its screen after a restart', async () => {
  const app = await renderApplicationForm();
  await fillField('Amount', '25,000,000');

  await restartAndUnlock(app);

  expect(getField('Amount')).toHaveDisplayValue('25,000,000');
});

describe('Save Draft', () => {
  it('moves an incomplete draft to the server while online', async () => {
    const { drafts, server } = await renderApplicationForm();
    await fillField('Amount', '25,000,000');

    await pressButton('Save Draft');

    expect(server.records.applications).toMatchObject([
      { status: 'draft', amount: 25_000_000, purposeText: null },
    ]);
    expect(drafts.hasDrafts()).toBe(false);
  });

  it('lists the draft as "Saved on this phone" while offline', async () => {
    await setConnected(await renderApplicationForm(), false);
    await fillField('Amount', '25,000,000');

    await pressButton('Save Draft');

    expect(getButton('Saved on this phone')).toHaveTextContent(
      /25,000,000 LAK/,
    );
  });

  it('sends nothing by itself when the connection returns', async () => {
    const app = await renderApplicationForm();
    await setConnected(app, false);
    await pressButton('Save Draft');

    await setConnected(app, true);

    expect(app.server.countRequests('POST /applications')).toBe(0);
  });

  it('keeps an invalid amount on the phone as it was typed', async () => {
    await renderApplicationForm();
    await fillField('Amount', '5.5');
    await pressButton('Save Draft');

    await pressButton('Saved on this phone');

    expect(getField('Amount')).toHaveDisplayValue('5.5');
  });

  it('keeps a change that is typed while its request is in flight', async () => {
    const { drafts, server } = await renderApplicationForm();
    const releaseResponse = server.holdNextResponse('POST /applications');
    await pressButton('Save Draft');
    await pressButton('Saved on this phone');
    await fillField('Amount', '9,000,000');

    await runAndFlush(releaseResponse);

    expect(drafts.listDrafts('application')).toMatchObject([
      { values: { amount: '9,000,000' } },
    ]);
  });
});

describe('a draft on the server', () => {
  async function openServerDraft() {
    const app = await renderSignedInApp({
      applications: [buildDraftApplication()],
    });
    await openTab('Loans');
    await pressButton('Not submitted yet');
    return app;
  }

  it('opens with its values', async () => {
    await openServerDraft();

    expect(getField('What will you use it for?')).toHaveDisplayValue(
      'Stock for my shop',
    );
  });

  it('is deleted from the server and from Loans by Delete draft', async () => {
    const { server } = await openServerDraft();
    await fillField('Amount', '9,000,000');
    await pressButton('Delete draft');

    await pressButton('Delete');

    expect(server.records.applications).toEqual([]);
    expect(queryButton('Business loan')).toBeNull();
  });
});
