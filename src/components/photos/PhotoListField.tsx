import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePhotoPicker } from '../../hooks/usePhotos';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/dimensions';
import { PHOTO_SOURCES } from '../../theme/symbols';
import AppText from '../AppText';
import Field from '../form/Field';
import Icon from '../Icon';
import Touchable from '../Touchable';
import EditablePhoto from './EditablePhoto';
import type { PhotoFieldProps } from './PhotoField';
import PhotoProblems from './PhotoProblems';

interface PhotoListFieldProps<
  Values extends FieldValues,
  Output,
> extends PhotoFieldProps<Values, Output> {
  maxCount: number;
}

/** Several photos. The field's value is the array of their ids. */
const PhotoListField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  draftId,
  maxCount,
}: PhotoListFieldProps<Values, Output>) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const controller = useController({ control, name });
  const { onChange } = controller.field;
  const photoIds: string[] = controller.field.value;
  const remainingCount = maxCount - photoIds.length;
  const picker = usePhotoPicker(`${draftId}.${name}`, remainingCount, newIds =>
    onChange([...photoIds, ...newIds]),
  );

  return (
    <Field
      controller={controller}
      label={label}
      labelSuffix={t('photos.count', { photoCount: photoIds.length, maxCount })}
    >
      <View
        collapsable={false}
        style={[styles.grid, picker.isPicking && styles.busy]}
      >
        {photoIds.map((photoId, index) => (
          <EditablePhoto
            key={photoId}
            isCompact
            photoId={photoId}
            label={t('photos.numbered', { number: index + 1 })}
            style={styles.tile}
            onRemove={() => onChange(photoIds.filter(id => id !== photoId))}
          />
        ))}
        {remainingCount > 0 &&
          PHOTO_SOURCES.map(({ source, icon }) => (
            <Touchable
              key={source}
              disabled={picker.isPicking}
              onPress={() => picker.pickPhotos(source)}
              style={[
                styles.tile,
                styles.source,
                { backgroundColor: colors.primaryTint },
              ]}
            >
              {picker.isPicking ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : (
                <Icon name={icon} color="primary" />
              )}
              <AppText
                variant="badge"
                color="primary"
                maxFontSizeMultiplier={1.4}
              >
                {t(`photos.source.${source}`)}
              </AppText>
            </Touchable>
          ))}
      </View>
      <PhotoProblems photoIds={photoIds} picker={picker} />
    </Field>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  busy: { pointerEvents: 'box-only' },
  tile: { width: 81, height: 81 },
  source: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

export default PhotoListField;
