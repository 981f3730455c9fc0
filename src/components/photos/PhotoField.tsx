import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoPicker } from '../../hooks/usePhotos';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/dimensions';
import { PHOTO_SOURCES } from '../../theme/symbols';
import Button from '../Button';
import Field from '../form/Field';
import type { FieldProps } from '../form/types';
import EditablePhoto from './EditablePhoto';
import PhotoProblems from './PhotoProblems';

const PHOTO_HEIGHT = 140;

export interface PhotoFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  draftId: string;
}

/** One photo. The field's value is its id, or an empty string. */
const PhotoField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  draftId,
}: PhotoFieldProps<Values, Output>) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const controller = useController({ control, name });
  const { field, fieldState } = controller;
  const picker = usePhotoPicker(`${draftId}.${name}`, 1, ([photoId = '']) =>
    field.onChange(photoId),
  );
  const borderColor = fieldState.invalid ? colors.danger : colors.inputBorder;

  return (
    <Field controller={controller} label={label}>
      {field.value ? (
        <EditablePhoto
          photoId={field.value}
          label={label}
          style={styles.photo}
          onRemove={() => field.onChange('')}
        />
      ) : (
        <View
          style={[
            styles.emptySlot,
            { backgroundColor: colors.surface, borderColor },
          ]}
        >
          {PHOTO_SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              isCompact
              variant={source === 'camera' ? 'secondary' : 'link'}
              icon={icon}
              label={t(`photos.action.${source}`)}
              accessibilityLabel={`${label}: ${t(`photos.action.${source}`)}`}
              isPending={picker.isPicking}
              onPress={() => picker.pickPhotos(source)}
            />
          ))}
        </View>
      )}
      <PhotoProblems photoIds={[field.value]} picker={picker} />
    </Field>
  );
};

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT },
  emptySlot: {
    minHeight: PHOTO_HEIGHT,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
});

export default PhotoField;
