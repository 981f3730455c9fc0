import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { cardShadow, radii, spacing } from '../../theme/dimensions';
import AppText from '../AppText';
import Row from './Row';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** A compact button beside the title. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const Card = ({ title, action, style, children }: CardProps) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {title !== undefined && (
        <Row justify="space-between">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <View style={styles.action}>{action}</View>
        </Row>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    boxShadow: cardShadow,
  },
  action: { marginVertical: -spacing.md, marginRight: -spacing.xs },
});

export default Card;
