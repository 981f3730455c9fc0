import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/dimensions';
import AppText from './AppText';
import Icon from './Icon';
import Row from './layout/Row';
import Touchable from './Touchable';

interface ListRowProps {
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** Moves below the text when both do not fit on one line. */
  trailing?: ReactNode;
  isProminent?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

const ListRow = ({
  leading,
  title,
  subtitle,
  trailing,
  isProminent,
  onPress,
}: ListRowProps) => {
  const row = (
    <Row style={styles.row}>
      {leading}
      <Row gap="sm" canWrap style={styles.content}>
        <View style={styles.text}>
          <AppText variant={isProminent ? 'heading' : 'label'}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </Row>
      {onPress && <Icon name="chevron-right" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
};

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  content: { flex: 1, rowGap: spacing.xs },
  // No flexShrink: Yoga gives a row's only growing and shrinking child a basis of 0, so nothing wraps.
  text: { flexGrow: 1, maxWidth: '100%' },
});

export default ListRow;
