import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/api/ApiError';

export function useErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  if (!error) {
    return undefined;
  }
  if (!(error instanceof ApiError)) {
    return t('errors.unexpected');
  }
  const minutes = Math.ceil((error.details.retryAfterSeconds ?? 60) / 60);
  const delay =
    minutes > 60
      ? t('common.hourCount', { count: Math.ceil(minutes / 60) })
      : t('common.minuteCount', { count: minutes });
  return t(`errors.${error.code}`, { delay });
}
