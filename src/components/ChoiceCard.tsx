import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme/dimensions';
import Card from './layout/Card';
import Row from './layout/Row';
import SelectionMark, { type SelectionMarkProps } from './SelectionMark';
import Touchable from './Touchable';

interface ChoiceCardProps extends SelectionMarkProps, PropsWithChildren {
  isDisabled?: boolean;
  onPress(): void;
}

const ChoiceCard = ({
  role,
  isSelected,
  isDisabled,
  onPress,
  children,
}: ChoiceCardProps) => {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Card
        style={[
          styles.card,
          { borderColor: isSelected ? colors.primary : colors.surface },
        ]}
      >
        <Row>
          <View style={styles.content}>{children}</View>
          {!isDisabled && <SelectionMark role={role} isSelected={isSelected} />}
        </Row>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    borderWidth: 2,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.xs,
  },
  content: { flex: 1 },
});

export default ChoiceCard;
