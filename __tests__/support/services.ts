import { onlineManager } from '@tanstack/react-query';
import { createServices } from '../../src/createServices';
import { createFakeDevice, type FakeDevice } from './device/createFakeDevice';
import { createHttpAdapter } from './server/createHttpAdapter';
import { FakeServer } from './server/FakeServer';
import {
  buildRecords,
  buildUser,
  PASSWORD,
  PHONE_NUMBER,
  type Records,
} from './server/records';
import {
  cancelAllTimers,
  INACTIVITY_TIMEOUT_MS,
  installFakeClock,
  moveClock,
} from './time';

export const CREDENTIALS = { identifier: PHONE_NUMBER, password: PASSWORD };

function connectServices(device: FakeDevice, server: FakeServer) {
  // TanStack's onlineManager is a module singleton, which a new process finds online.
  onlineManager.setOnline(true);
  const services = createServices({
    device,
    apiBaseUrl: 'https://api.kipdee.test',
    httpAdapter: createHttpAdapter(server),
    openWebSocket: server.openWebSocket,
  });
  return { ...services, device, server };
}

/** The app's real services, with the fake device and server that they use. */
export type TestServices = ReturnType<typeof connectServices>;

/** A fresh install, on a fake clock. */
export function createGuestServices(records?: Partial<Records>): TestServices {
  installFakeClock();
  const server = new FakeServer(buildRecords(records));
  return connectServices(createFakeDevice(server), server);
}

export async function createSignedInServices(
  records?: Partial<Records>,
): Promise<TestServices> {
  const services = createGuestServices(records);
  await services.authentication.signIn(CREDENTIALS);
  services.server.clearRequests();
  return services;
}

/** Kills the process without warning, and creates new services over the same device. */
export function recreateServices({
  device,
  server,
}: TestServices): TestServices {
  cancelAllTimers();
  return connectServices(device, server);
}

export async function restartServices(
  previousServices: TestServices,
): Promise<TestServices> {
  const services = recreateServices(previousServices);
  await services.restoreState();
  return services;
}

export function lockServices({ lock }: TestServices): void {
  moveClock(INACTIVITY_TIMEOUT_MS);
  lock.lockIfInactive();
}

/** Makes the next sign-in that of another customer, who has no records. */
export function switchToSecondUser(server: FakeServer): void {
  Object.assign(
    server.records,
    buildRecords({ user: buildUser({ id: 'user-2' }), kyc: null }),
  );
}

export async function signInSecondUser({
  authentication,
  server,
}: TestServices): Promise<void> {
  switchToSecondUser(server);
  await authentication.signIn({
    identifier: '+8562099998888',
    password: PASSWORD,
  });
}

/** Picks and queues `photo-1.jpg`, `photo-2.jpg` and so on. */
export async function queuePhotos(
  { photoPicks }: TestServices,
  photoCount: number,
): Promise<void> {
  for (let index = 0; index < photoCount; index += 1) {
    await photoPicks.pickPhotos({ fieldId: 'photoIds', source: 'camera' }, 1);
    photoPicks.clearPendingPick();
  }
}
