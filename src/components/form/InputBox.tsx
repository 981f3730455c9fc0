import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes } from '../../theme/dimensions';
import Row from '../layout/Row';

interface InputBoxProps extends PropsWithChildren {
  isFocused?: boolean;
  isInvalid?: boolean;
}

const InputBox = ({ isFocused, isInvalid, children }: InputBoxProps) => {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = isInvalid ? colors.danger : validColor;
  return (
    <Row
      gap="sm"
      style={[
        styles.box,
        (isFocused || isInvalid) && styles.emphasized,
        { backgroundColor: colors.surface, borderColor },
      ]}
    >
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  // The padding compensates for the wider border, so that the content does not move.
  emphasized: { paddingHorizontal: 13, paddingVertical: 0, borderWidth: 2 },
});

export default InputBox;
