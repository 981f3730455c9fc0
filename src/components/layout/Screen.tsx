import { useCallback, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useRefresh, type ScreenQueries } from '../../hooks/useRefresh';
import { spacing } from '../../theme/dimensions';
import OfflineBanner from '../states/OfflineBanner';
import ScreenFrame, { type ScreenFrameProps } from './ScreenFrame';
import { ScrollContext } from './ScrollContext';

export interface ScreenLayoutProps extends ScreenFrameProps {
  /** Adds the offline banner and pull to refresh. */
  queries?: ScreenQueries;
  /** Blocks edits that a request in flight would not include. */
  isBusy?: boolean;
}

const Screen = ({
  header,
  footer,
  queries,
  isBusy,
  children,
}: ScreenLayoutProps) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const refreshProps = useRefresh(queries ?? []);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - spacing.lg }),
      );
    }
  }, []);

  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
        refreshControl={queries && <RefreshControl {...refreshProps} />}
      >
        <View
          ref={contentRef}
          // With view flattening, a change of `isBusy` would reattach the inputs, which blurs them.
          collapsable={false}
          style={[styles.content, isBusy && styles.busy]}
        >
          {queries && <OfflineBanner queries={queries} />}
          <ScrollContext value={scrollToView}>{children}</ScrollContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    paddingTop: spacing.xs,
  },
  busy: { pointerEvents: 'box-only' },
});

export default Screen;
