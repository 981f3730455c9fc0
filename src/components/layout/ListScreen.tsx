import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../theme/dimensions';
import OfflineBanner from '../states/OfflineBanner';
import QueryPlaceholder from '../states/QueryPlaceholder';
import ScreenFrame from './ScreenFrame';

interface ListScreenProps<Item> {
  header: ReactNode;
  footer?: ReactNode;
  /** Scrolls with the list, above its items. */
  listHeader?: ReactNode;
  query: UseQueryResult;
  items: Item[];
  emptyState: ReactNode;
  renderItem(item: Item): ReactElement;
}

const ListScreen = <Item extends { id: string }>({
  header,
  footer,
  listHeader,
  query,
  items,
  emptyState,
  renderItem,
}: ListScreenProps<Item>) => {
  const refreshProps = useRefresh([query]);

  return (
    <ScreenFrame header={header} footer={footer}>
      <FlashList
        {...refreshProps}
        tabIndex={0}
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <View style={styles.item}>{renderItem(item)}</View>
        )}
        // A new first item must scroll into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.section}>
            <OfflineBanner queries={[query]} />
            {listHeader}
          </View>
        }
        ListFooterComponent={
          <View style={styles.item}>
            {query.data === undefined ? (
              <QueryPlaceholder queries={[query]} skeleton="list" />
            ) : (
              items.length === 0 && emptyState
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
  },
  item: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});

export default ListScreen;
