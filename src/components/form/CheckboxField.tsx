import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/dimensions';
import AppText from '../AppText';
import Row from '../layout/Row';
import SelectionMark from '../SelectionMark';
import Touchable from '../Touchable';
import Field from './Field';
import type { FieldProps } from './types';

const CheckboxField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>) => {
  const controller = useController({ control, name });
  const isChecked: boolean = controller.field.value;

  return (
    <Field controller={controller}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => controller.field.onChange(!isChecked)}
      >
        <Row style={styles.row}>
          <SelectionMark role="checkbox" isSelected={isChecked} />
          <AppText>{label}</AppText>
        </Row>
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});

export default CheckboxField;
