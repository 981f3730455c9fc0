import { screen } from '@testing-library/react-native';
import {
  getHeading,
  lockApp,
  pressButton,
  setAppActive,
  setConnected,
  unlockWithPassword,
} from '../support/actions';
import {
  advanceTime,
  renderSignedInApp,
  runAndFlush,
} from '../support/renderApp';
import { CLOSE_CODE_ABNORMAL } from '../support/server/FakeWebSocket';
import { buildApplication, buildKyc } from '../support/server/records';
import type { TestServices } from '../support/services';

const UNDER_REVIEW_TEXT = 'A loan officer is assessing it and may call you.';

async function openApplicationDetail() {
  const app = await renderSignedInApp({ applications: [buildApplication()] });
  await pressButton('Business loan');
  return app;
}

function startReview({ server }: TestServices) {
  server.records.applications = [buildApplication({ status: 'under_review' })];
  return runAndFlush(() =>
    server.publishActivity({
      kind: 'app_status',
      refId: 'application-1',
      status: 'under_review',
    }),
  );
}

describe("an officer's decision", () => {
  it('changes the open screen', async () => {
    const app = await openApplicationDetail();

    await startReview(app);

    expect(screen.getByText(UNDER_REVIEW_TEXT)).toBeOnTheScreen();
  });

  it('shows a toast', async () => {
    const app = await openApplicationDetail();

    await startReview(app);

    expect(screen.getByText('Application under review')).toBeOnTheScreen();
  });

  it('changes the KYC banner on Home', async () => {
    const { server } = await renderSignedInApp({
      kyc: buildKyc({ status: 'pending' }),
    });
    server.records.kyc = buildKyc({ status: 'approved' });

    await runAndFlush(() =>
      server.publishActivity({
        kind: 'kyc_decided',
        refId: 'kyc-1',
        status: 'approved',
      }),
    );

    expect(getHeading('You are ready to apply')).toBeOnTheScreen();
  });
});

it("shows no toast for the customer's own action", async () => {
  const { server } = await openApplicationDetail();

  await runAndFlush(() =>
    server.publishActivity({
      kind: 'app_status',
      refId: 'application-1',
      status: 'withdrawn',
    }),
  );

  expect(screen.queryByText('Application withdrawn')).toBeNull();
});

describe('a decision made during a disconnection', () => {
  it('shows after the WebSocket reconnects', async () => {
    const app = await openApplicationDetail();
    app.server.closeSockets(CLOSE_CODE_ABNORMAL);
    await startReview(app);

    await advanceTime(1000);

    expect(screen.getByText(UNDER_REVIEW_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['the phone is online again', setConnected],
    ['the app returns to the foreground', setAppActive],
  ])('shows after %s', async (_event, setDeviceState) => {
    const app = await openApplicationDetail();
    await setDeviceState(app, false);
    await startReview(app);

    await setDeviceState(app, true);

    expect(screen.getByText(UNDER_REVIEW_TEXT)).toBeOnTheScreen();
  });

  it('shows after unlock', async () => {
    const app = await openApplicationDetail();
    await lockApp(app);
    await startReview(app);

    await unlockWithPassword();

    expect(screen.getByText(UNDER_REVIEW_TEXT)).toBeOnTheScreen();
  });
});
