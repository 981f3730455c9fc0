import { useTranslation } from 'react-i18next';
import { useUploadStatus, type PhotoPickerState } from '../../hooks/usePhotos';
import { useServices } from '../../hooks/useServices';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../overlays/Sheet';

interface PhotoProblemsProps {
  photoIds: string[];
  picker: PhotoPickerState;
}

/** Explains a refused upload, and offers the other source after a failed or denied pick. */
const PhotoProblems = ({ photoIds, picker }: PhotoProblemsProps) => {
  const { t } = useTranslation();
  const { device } = useServices();
  const { refusalCode } = useUploadStatus(photoIds);
  const { failure } = picker;
  const otherSource = failure?.source === 'camera' ? 'library' : 'camera';

  const handleOpenSettings = () => {
    picker.dismissFailure();
    device.photoPicker.openPermissionSettings();
  };

  return (
    <>
      {refusalCode && (
        <AppText role="alert" variant="caption" color="danger">
          {t(`errors.${refusalCode}`)}
        </AppText>
      )}
      {failure && (
        <Sheet
          title={t(`photos.problems.${failure.source}.${failure.status}.title`)}
          onClose={picker.dismissFailure}
        >
          <AppText color="textSecondary">
            {t(`photos.problems.${failure.source}.${failure.status}.message`)}
          </AppText>
          <Button
            label={t(`photos.alternative.${otherSource}`)}
            onPress={() => picker.pickPhotos(otherSource)}
          />
          <Button
            variant="secondary"
            icon="cog-outline"
            label={t('photos.openSettings')}
            onPress={handleOpenSettings}
          />
        </Sheet>
      )}
    </>
  );
};

export default PhotoProblems;
