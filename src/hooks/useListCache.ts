import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { queryKeys } from '../services/queryKeys';

/** Shows a change in a cached list at once, then refetches everything it can affect. */
export function useListCache<Item extends { id: string }>(queryKey: QueryKey) {
  const queryClient = useQueryClient();

  function updateList(update: (items: Item[]) => Item[]): void {
    queryClient.setQueryData<Item[]>(queryKey, items => items && update(items));
    queryClient.invalidateQueries({ queryKey: queryKeys.live });
  }

  return {
    upsertItem: (newItem: Item) =>
      updateList(items =>
        items.some(item => item.id === newItem.id)
          ? items.map(item => (item.id === newItem.id ? newItem : item))
          : [newItem, ...items],
      ),
    removeItem: (id: string) =>
      updateList(items => items.filter(item => item.id !== id)),
  };
}
