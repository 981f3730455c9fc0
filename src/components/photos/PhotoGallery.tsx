import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import PhotoButton from './PhotoButton';

interface PhotoGalleryProps {
  photoIds: string[];
}

const PhotoGallery = ({ photoIds }: PhotoGalleryProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.gallery}>
      {photoIds.map((photoId, index) => (
        <PhotoButton
          key={index}
          photoId={photoId}
          label={t('photos.numbered', { number: index + 1 })}
          style={styles.photo}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  photo: { width: 98, height: 74 },
});

export default PhotoGallery;
