import { createSignedInServices } from './support/services';
import { INACTIVITY_TIMEOUT_MS } from './support/time';

it('locks before the first render when an idle process mounts the app again', async () => {
  const services = await createSignedInServices();
  jest.setSystemTime(Date.now() + INACTIVITY_TIMEOUT_MS);

  await services.restoreState();

  expect(services.lock.store.getState().isLocked).toBe(true);
});
