import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotos';
import Touchable from '../Touchable';
import PhotoViewer from './PhotoViewer';
import Thumbnail from './Thumbnail';

export interface PhotoButtonProps {
  photoId: string;
  label: string;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the photo full screen, or loads again after a failure. */
const PhotoButton = ({ photoId, label, style }: PhotoButtonProps) => {
  const { t } = useTranslation();
  const { data: thumbnailUri, refetch } = usePhotoUri(photoId, 'thumbnail');
  const [isOpen, setIsOpen] = useState(false);

  const handlePress = () => (thumbnailUri ? setIsOpen(true) : refetch());

  return (
    <>
      <Touchable aria-label={t('photos.open', { label })} onPress={handlePress}>
        <Thumbnail photoId={photoId} style={style} />
      </Touchable>
      {isOpen && thumbnailUri ? (
        <PhotoViewer
          photoId={photoId}
          thumbnailUri={thumbnailUri}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
};

export default PhotoButton;
