import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefresh, type ScreenQueries } from '../../hooks/useRefresh';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { hasErrorCode } from '../../services/api/ApiError';
import Button from '../Button';
import CallButton from '../CallButton';
import Skeleton, { type SkeletonShape } from './Skeleton';
import StateView from './StateView';

export interface QueryPlaceholderProps {
  queries: ScreenQueries;
  skeleton?: SkeletonShape;
}

/** Says why `queries` gave a screen nothing to show: loading, offline, failed or removed. */
const QueryPlaceholder = ({
  queries,
  skeleton = 'detail',
}: QueryPlaceholderProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { onRefresh } = useRefresh(queries);
  const error = queries.find(query => query.error)?.error ?? null;
  const errorMessage = useErrorMessage(error);
  const isRemoved =
    hasErrorCode(error, 'not_found') || queries.every(query => query.isSuccess);

  if (queries.some(query => query.isFetching)) {
    return <Skeleton shape={skeleton} />;
  }
  if (isOnline && isRemoved) {
    return (
      <StateView
        icon="file-remove-outline"
        tone="neutral"
        title={t('states.removedTitle')}
        message={t('errors.not_found')}
      >
        <Button label={t('common.goBack')} onPress={navigation.goBack} />
      </StateView>
    );
  }
  return (
    <StateView
      icon={isOnline ? 'cloud-alert-outline' : 'wifi-off'}
      tone="warning"
      title={t(isOnline ? 'states.errorTitle' : 'states.offlineTitle')}
      message={isOnline ? errorMessage : t('states.offlineMessage')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRefresh} />
      <CallButton />
    </StateView>
  );
};

export default QueryPlaceholder;
