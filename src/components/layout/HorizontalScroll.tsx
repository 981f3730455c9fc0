import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme/dimensions';

interface HorizontalScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A row that scrolls from one edge of the screen to the other. */
const HorizontalScroll = (props: HorizontalScrollProps) => (
  <ScrollView
    {...props}
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.scroll}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.xl,
    marginVertical: -spacing.sm,
  },
  // The vertical padding leaves room for the shadows of cards.
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
});

export default HorizontalScroll;
