import { queryKeys } from '../../src/services/queryKeys';
import { buildKyc } from '../support/server/records';
import { createSignedInServices, restartServices } from '../support/services';
import { CACHE_WRITE_INTERVAL_MS, moveClock } from '../support/time';

const ONE_YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function createServicesWithCachedKyc() {
  const services = await createSignedInServices();
  services.queryCache.startPersisting();
  services.queryCache.queryClient.setQueryData(queryKeys.kyc, buildKyc());
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_INTERVAL_MS);
  return services;
}

it('restores a record after a year', async () => {
  const services = await createServicesWithCachedKyc();
  moveClock(ONE_YEAR_MS);

  const { queryCache } = await restartServices(services);

  expect(queryCache.queryClient.getQueryData(queryKeys.kyc)).toEqual(
    buildKyc(),
  );
});

it('restores a record whose last refetch failed', async () => {
  const services = await createServicesWithCachedKyc();
  services.server.isReachable = false;
  await Promise.allSettled([
    services.queryCache.queryClient.query({
      queryKey: queryKeys.kyc,
      queryFn: services.api.getKyc,
      staleTime: 0,
    }),
  ]);
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_INTERVAL_MS);

  const { queryCache } = await restartServices(services);

  expect(queryCache.queryClient.getQueryData(queryKeys.kyc)).toEqual(
    buildKyc(),
  );
});
