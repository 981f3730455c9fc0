import { useTranslation } from 'react-i18next';
import { useUploadStatus } from '../../hooks/usePhotos';
import ProgressBar from '../ProgressBar';

interface UploadProgressProps {
  photoIds: string[];
}

/** The combined progress of the photos that a Save or Submit is waiting for. */
const UploadProgress = ({ photoIds }: UploadProgressProps) => {
  const { t } = useTranslation();
  const { isPending, fraction } = useUploadStatus(photoIds);
  return (
    isPending && (
      <ProgressBar label={t('photos.uploadingAll')} fraction={fraction} />
    )
  );
};

export default UploadProgress;
