import { createLiveUpdatesApi } from '../../../src/services/api/liveUpdates';
import { createDeferred } from '../../support/createDeferred';
import {
  CLOSE_CODE_ABNORMAL,
  CLOSE_CODE_UNAUTHENTICATED,
} from '../../support/server/FakeWebSocket';
import { Refusal } from '../../support/server/Refusal';
import { createSignedInServices } from '../../support/services';
import { flushPromises } from '../../support/time';

const READY_MESSAGE = { type: 'ready' };

async function createSubscription() {
  const services = await createSignedInServices();
  const listener = jest.fn();
  const unsubscribe = services.api.subscribeToUpdates(listener);
  await flushPromises();
  return { ...services, listener, unsubscribe };
}

it('connects over TLS with no token in the URL', async () => {
  const { server } = await createSubscription();

  expect(server.listOpenSockets().map(socket => socket.url)).toEqual([
    'wss://api.kipdee.test/events',
  ]);
});

it('passes each message to the listener', async () => {
  const { listener, server } = await createSubscription();
  const activity = {
    kind: 'kyc_decided',
    refId: 'kyc-1',
    status: 'approved',
  } as const;

  server.publishActivity(activity);

  expect(listener.mock.calls).toEqual([
    [READY_MESSAGE],
    [{ type: 'activity', ...activity }],
  ]);
});

it.each([
  [0, 999],
  [1, 1000],
  [2, 3000],
  [2, 6999],
  [3, 7000],
])(
  'makes %d reconnection attempts in %d ms while the server is unreachable',
  async (attemptCount, durationMs) => {
    const { server } = await createSubscription();
    server.isReachable = false;
    server.closeSockets(CLOSE_CODE_ABNORMAL);

    await jest.advanceTimersByTimeAsync(durationMs);

    expect(server.sockets.length - 1).toBe(attemptCount);
  },
);

it('resets the backoff after a successful connection', async () => {
  const { server } = await createSubscription();
  server.closeSockets(CLOSE_CODE_ABNORMAL);
  await jest.advanceTimersByTimeAsync(1000);

  server.closeSockets(CLOSE_CODE_ABNORMAL);
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.listOpenSockets()).toHaveLength(1);
});

it('shares one refresh with a request when the token expires, and reconnects', async () => {
  const { api, listener, server } = await createSubscription();
  server.expireAccessToken();

  server.closeSockets(CLOSE_CODE_UNAUTHENTICATED);
  await api.getUser();

  expect(server.countRequests('POST /auth/refresh')).toBe(1);
  expect(listener.mock.calls).toEqual([[READY_MESSAGE], [READY_MESSAGE]]);
});

it('ends the session when the server revokes it', async () => {
  const { account, server } = await createSubscription();
  server.respondOnce('POST /auth/refresh', new Refusal(401, 'unauthenticated'));

  server.closeSockets(CLOSE_CODE_UNAUTHENTICATED);
  await flushPromises();

  expect(account.getState().isSignedIn).toBe(false);
});

it('stays disconnected after unsubscribing', async () => {
  const { server, unsubscribe } = await createSubscription();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(server.listOpenSockets()).toHaveLength(0);
});

it('closes a socket that was connecting when it unsubscribed', async () => {
  const { server, tokenManager } = await createSignedInServices();
  const connection = createDeferred();
  const { subscribeToUpdates } = createLiveUpdatesApi({
    baseUrl: 'https://api.kipdee.test',
    tokenManager,
    openWebSocket(url) {
      connection.resolve();
      return server.openWebSocket(url);
    },
  });
  const unsubscribe = subscribeToUpdates(jest.fn());
  await connection.promise;

  unsubscribe();
  await flushPromises();

  expect(server.sockets.map(socket => socket.isClosed)).toEqual([true]);
});
