import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/dimensions';
import Card from './Card';
import Divider from './Divider';

/** A card with a divider between its rows. The first row must always be present. */
const ListCard = ({ children }: PropsWithChildren) => (
  <Card style={styles.card}>
    {Children.map(
      children,
      (child, index) =>
        child && (
          <Fragment>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ),
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});

export default ListCard;
