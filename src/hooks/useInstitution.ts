import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Api } from '../services/api/createApi';
import { queryKeys } from '../services/queryKeys';
import { isOlderVersion } from '../utils/version';
import { useServices } from './useServices';

const PROVINCES_STALE_TIME_MS = 7 * 24 * 60 * 60 * 1000;

export function useInstitution() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.institution,
    queryFn: api.getInstitution,
  });
}

export function useIsUpdateRequired(): boolean {
  const { device } = useServices();
  const minimumVersion = useInstitution().data?.minimumAppVersion;
  return (
    minimumVersion !== undefined &&
    isOlderVersion(device.appInfo.version, minimumVersion)
  );
}

export function useProvinces() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.provinces,
    queryFn: api.listProvinces,
    staleTime: PROVINCES_STALE_TIME_MS,
  });
}

export function createPrivacyNoticeOptions(api: Api) {
  return queryOptions({
    queryKey: queryKeys.privacyNotice,
    queryFn: api.getPrivacyNotice,
  });
}

export function usePrivacyNotice() {
  return useQuery(createPrivacyNoticeOptions(useServices().api));
}
