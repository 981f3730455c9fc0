import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUploadStatus } from '../../hooks/usePhotos';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/dimensions';
import AppText from '../AppText';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import Touchable from '../Touchable';
import PhotoButton, { type PhotoButtonProps } from './PhotoButton';

interface EditablePhotoProps extends PhotoButtonProps {
  isCompact?: boolean;
  onRemove(): void;
}

/** A photo in a form, with its upload state and a remove button. */
const EditablePhoto = ({
  isCompact,
  onRemove,
  ...photoProps
}: EditablePhotoProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uploadQueue } = useServices();
  const isOnline = useIsOnline();
  const { isActive, isPending, isRetrying, fraction, refusalCode } =
    useUploadStatus([photoProps.photoId]);
  const surface = { backgroundColor: colors.surface };
  const pendingLabel = t(
    isOnline && isRetrying ? 'photos.retrying' : 'photos.waiting',
  );

  const handleRemove = () => {
    onRemove();
    uploadQueue.removePhoto(photoProps.photoId);
  };

  return (
    <View>
      <PhotoButton {...photoProps} />
      {(isPending || refusalCode) && (
        <View style={[styles.status, surface]}>
          {isActive ? (
            <ProgressBar
              isCompact={isCompact}
              label={t('photos.uploading')}
              fraction={fraction}
            />
          ) : (
            <AppText
              variant="badge"
              align="center"
              color={refusalCode ? 'danger' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {refusalCode ? t('photos.failed') : pendingLabel}
            </AppText>
          )}
        </View>
      )}
      <Touchable
        aria-label={t('photos.remove', { label: photoProps.label })}
        onPress={handleRemove}
        style={styles.removeButton}
      >
        <View style={[styles.removeMark, surface]}>
          <Icon name="close" size={16} color="text" />
        </View>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.control - spacing.xs,
    pointerEvents: 'none',
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeMark: { padding: spacing.xs, borderRadius: radii.round },
});

export default EditablePhoto;
