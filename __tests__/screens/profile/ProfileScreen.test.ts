import { screen } from '@testing-library/react-native';
import {
  fillField,
  getAlert,
  getButton,
  getHeading,
  openTab,
  pressButton,
  pressControl,
  setConnected,
  signOut,
  submitSignIn,
} from '../../support/actions';
import { APPLICATION_VALUES, DRAFT_ID } from '../../support/drafts';
import {
  renderApp,
  renderSignedInApp,
  runAndFlush,
} from '../../support/renderApp';
import {
  buildApplication,
  buildCollateral,
  PASSWORD,
  type Records,
} from '../../support/server/records';
import { Refusal } from '../../support/server/Refusal';
import {
  createSignedInServices,
  switchToSecondUser,
} from '../../support/services';

async function openProfile(records?: Partial<Records>) {
  const app = await renderSignedInApp(records);
  await openTab('Profile');
  return app;
}

it('shows the app version', async () => {
  await openProfile();

  expect(screen.getByText('Version 1.2.0 (34)')).toBeOnTheScreen();
});

describe('switching to Lao', () => {
  async function switchToLao() {
    await pressButton('Language');
    await pressControl('radio', 'ລາວ');
  }

  it('shows Lao labels, product names and month names', async () => {
    await openProfile({ applications: [buildApplication()] });

    await switchToLao();

    await openTab('ເງິນກູ້');
    expect(getButton('ເງິນກູ້ທຸລະກິດ')).toHaveTextContent(/5 ມັງກອນ 2027/);
  });

  it('reaches the server once the phone is online', async () => {
    const app = await openProfile();
    await setConnected(app, false);
    await switchToLao();

    await setConnected(app, true);

    expect(app.server.listRequestBodies('PATCH /me')).toEqual([
      { language: 'lo' },
    ]);
  });
});

describe('Change password', () => {
  async function changePassword() {
    await pressButton('Change password');
    await fillField('Current password', PASSWORD);
    await fillField('New password', 'champa2028');
    await pressButton('Save password');
  }

  it('sends both passwords', async () => {
    const { server } = await openProfile();

    await changePassword();

    expect(server.listRequestBodies('POST /auth/change-password')).toEqual([
      { currentPassword: PASSWORD, newPassword: 'champa2028' },
    ]);
  });

  it('confirms the change', async () => {
    await openProfile();

    await changePassword();

    expect(screen.getByText('Password changed')).toBeOnTheScreen();
  });

  it('says that the current password is wrong', async () => {
    const { server } = await openProfile();
    server.respondOnce(
      'POST /auth/change-password',
      new Refusal(422, 'invalid_input', {
        fields: { currentPassword: 'wrong_password' },
      }),
    );

    await changePassword();

    expect(getAlert('That password is not right.')).toBeOnTheScreen();
  });
});

describe('a deletion request', () => {
  async function openConfirmation() {
    const app = await openProfile();
    // The menu row and the button on its screen have the same name.
    await pressButton('Request data deletion');
    await pressButton('Request data deletion');
    return app;
  }

  it('appears on Profile with its date', async () => {
    await openConfirmation();

    await pressButton('Send request');

    await pressButton('Back');
    expect(getButton('Deletion requested')).toHaveTextContent(/5 January 2027/);
  });

  it('shows as open when it is repeated after a lost response', async () => {
    const { server } = await openConfirmation();
    server.loseNextResponse('POST /deletion-requests');
    await pressButton('Send request');
    server.respondOnce(
      'POST /deletion-requests',
      new Refusal(409, 'deletion_already_requested'),
    );

    await pressButton('Send request');

    expect(getHeading('Deletion requested')).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('warns first when a draft is unsent', async () => {
    const { drafts } = await openProfile();
    await runAndFlush(() =>
      drafts.saveDraft('application', DRAFT_ID, APPLICATION_VALUES),
    );

    await pressButton('Sign out');

    expect(
      screen.getByText(/^You have drafts or photos that are not sent yet/),
    ).toBeOnTheScreen();
  });

  it('shows a second user nothing of the first, even from a response that arrives late', async () => {
    const services = await createSignedInServices({
      applications: [buildApplication()],
      collateral: [buildCollateral()],
    });
    services.drafts.saveDraft('application', DRAFT_ID, APPLICATION_VALUES);
    const releaseResponse = services.server.holdNextResponse('GET /collateral');
    await renderApp(services);
    await signOut();
    switchToSecondUser(services.server);
    await pressButton('Sign in');
    await submitSignIn('20 9999 8888');
    await openTab('Profile');
    await openTab('Loans');
    await openTab('Collateral');

    await runAndFlush(releaseResponse);

    expect(
      screen.queryAllByText(/Noy|5555 1234|Business loan|Rice field/, {
        includeHiddenElements: true,
      }),
    ).toHaveLength(0);
  });
});
