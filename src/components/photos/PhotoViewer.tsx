import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLocked } from '../../hooks/useLock';
import { usePhotoUri } from '../../hooks/usePhotos';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/dimensions';
import IconButton from '../IconButton';
import Row from '../layout/Row';
import Notice from '../Notice';

interface PhotoViewerProps {
  photoId: string;
  /** Shown until the full photo has loaded. */
  thumbnailUri: string;
  onClose(): void;
}

const PhotoViewer = ({ photoId, thumbnailUri, onClose }: PhotoViewerProps) => {
  const { t } = useTranslation();
  const { ImageViewer } = useServices().device;
  const insets = useSafeAreaInsets();
  const { data: uri, isFetching } = usePhotoUri(photoId, 'full');
  // The viewer has its own window, which the lock screen cannot cover.
  if (useIsLocked()) {
    return null;
  }

  return (
    <ImageViewer
      uri={uri ?? thumbnailUri}
      onClose={onClose}
      header={
        <Row style={[styles.header, { marginTop: insets.top }]}>
          <View style={styles.status}>
            {!uri && (
              <Notice
                tone="neutral"
                message={t(
                  isFetching ? 'photos.loadingFull' : 'photos.fullUnavailable',
                )}
              />
            )}
          </View>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
  status: { flex: 1 },
});

export default PhotoViewer;
