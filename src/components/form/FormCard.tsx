import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/dimensions';
import Card from '../layout/Card';

const FormCard = ({ children }: PropsWithChildren) => (
  <Card style={styles.card}>{children}</Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});

export default FormCard;
