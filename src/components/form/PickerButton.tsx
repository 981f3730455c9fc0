import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/symbols';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import InputBox from './InputBox';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** Looks like an input and opens a picker. */
const PickerButton = ({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  isDisabled,
  onPress,
}: PickerButtonProps) => (
  <Touchable
    aria-label={`${label}, ${valueText ?? placeholder}`}
    disabled={isDisabled}
    onPress={onPress}
  >
    <InputBox isInvalid={isInvalid}>
      <AppText
        variant="input"
        color={valueText ? 'text' : 'textSecondary'}
        style={styles.value}
      >
        {valueText ?? placeholder}
      </AppText>
      <Icon name={icon} />
    </InputBox>
  </Touchable>
);

const styles = StyleSheet.create({
  value: { flex: 1 },
});

export default PickerButton;
