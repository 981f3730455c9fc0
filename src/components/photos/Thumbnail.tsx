import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotos';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/dimensions';
import Icon from '../Icon';

interface ThumbnailProps {
  photoId: string;
  style: StyleProp<ViewStyle>;
}

const Thumbnail = ({ photoId, style }: ThumbnailProps) => {
  const { colors } = useTheme();
  const { data: uri, isPending } = usePhotoUri(photoId, 'thumbnail');

  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {uri ? (
        // Without "resize", Android decodes a photo from the camera at its full size.
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={isPending ? 'image-outline' : 'image-off-outline'}
          color="inputBorder"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});

export default Thumbnail;
