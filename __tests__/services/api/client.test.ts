import { onlineManager } from '@tanstack/react-query';
import { Refusal } from '../../support/server/Refusal';
import { createGuestServices } from '../../support/services';
import { REQUEST_TIMEOUT_MS } from '../../support/time';

it("rejects with the code and details of the server's error body", async () => {
  const { api, server } = createGuestServices();
  server.respondOnce(
    'GET /institution',
    new Refusal(429, 'rate_limited', { retryAfterSeconds: 90 }),
  );

  await expect(api.getInstitution()).rejects.toMatchObject({
    code: 'rate_limited',
    details: { status: 429, retryAfterSeconds: 90 },
  });
});

it.each([
  ['a captive portal', 200, 'unreachable'],
  ['a failing proxy', 502, 'service_unavailable'],
  ['a body size limit', 413, 'payload_too_large'],
])(
  'reports the HTML page of %s with status=%d as %s',
  async (_source, status, code) => {
    const { api, server } = createGuestServices();
    server.respondOnce('GET /institution', { status, body: '<html></html>' });

    await expect(api.getInstitution()).rejects.toMatchObject({ code });
  },
);

it('reports a refused connection as unreachable', async () => {
  const { api, server } = createGuestServices();
  server.isReachable = false;

  await expect(api.getInstitution()).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('rejects without a request while the device is offline', async () => {
  const { api, server } = createGuestServices();
  onlineManager.setOnline(false);

  await expect(api.getInstitution()).rejects.toMatchObject({ code: 'offline' });
  expect(server.requests).toEqual([]);
});

it.each([
  [REQUEST_TIMEOUT_MS - 1, { status: 'fulfilled' }],
  [REQUEST_TIMEOUT_MS, { status: 'rejected', reason: { code: 'timeout' } }],
])(
  'settles a request whose response takes %d ms as %j',
  async (delayMs, expectedResult) => {
    const { api, server } = createGuestServices();
    const releaseResponse = server.holdNextResponse('GET /institution');
    const results = Promise.allSettled([api.getInstitution()]);

    await jest.advanceTimersByTimeAsync(delayMs);
    releaseResponse();

    expect(await results).toMatchObject([expectedResult]);
  },
);
