import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenQueries } from '../../hooks/useRefresh';
import Notice from '../Notice';

interface OfflineBannerProps {
  queries: ScreenQueries;
}

/** Gives the age of cached data while the phone is offline or the server does not answer. */
const OfflineBanner = ({ queries }: OfflineBannerProps) => {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const isOnline = useIsOnline();
  const cachedQueries = queries.filter(query => query.data !== undefined);
  const hasFailed = cachedQueries.some(query => query.isError);
  if (cachedQueries.length === 0 || (isOnline && !hasFailed)) {
    return null;
  }

  const time = formatRecentTime(
    Math.min(...cachedQueries.map(query => query.dataUpdatedAt)),
  );
  return (
    <Notice
      tone="warning"
      icon={isOnline ? 'cloud-off-outline' : 'wifi-off'}
      message={t(
        isOnline ? 'states.unreachableBanner' : 'states.offlineBanner',
        { time },
      )}
    />
  );
};

export default OfflineBanner;
