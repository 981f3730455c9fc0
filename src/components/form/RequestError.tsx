import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { hasErrorCode } from '../../services/api/ApiError';
import Notice from '../Notice';

interface RequestErrorProps {
  error: Error | null;
  /** The form saves itself on the device, and the offline message says so. */
  hasDraft?: boolean;
}

const RequestError = ({ error, hasDraft }: RequestErrorProps) => {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(error);
  const isOffline = hasErrorCode(error, 'offline');
  const message =
    isOffline && hasDraft ? t('errors.offline_draft_saved') : errorMessage;
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }

  return (
    <View accessible role="alert">
      <Notice
        tone={isOffline ? 'warning' : 'danger'}
        icon={isOffline ? 'wifi-off' : undefined}
        message={message}
      />
    </View>
  );
};

export default RequestError;
