import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import Notice from '../Notice';

/** Appears while the latest write of a draft to the device has failed. */
const DraftWriteWarning = () => {
  const { t } = useTranslation();
  const { persistence } = useServices();
  const hasWriteFailed = useStore(
    persistence.writeStatus,
    status => status.failedKeys.length > 0,
  );
  return (
    hasWriteFailed && (
      <Notice tone="danger" message={t('errors.draft_not_saved')} />
    )
  );
};

export default DraftWriteWarning;
