import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { ignoreNotFound } from '../services/api/ApiError';
import type { Collateral } from '../services/api/collateral';
import { queryKeys } from '../services/queryKeys';
import type { CollateralFields } from '../utils/forms/collateralForm';
import { useListCache } from './useListCache';
import { useServices } from './useServices';

export function useCollateral() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.collateral,
    queryFn: api.listCollateral,
  });
}

export function useSaveCollateral(id: string) {
  const { api, drafts, uploadQueue } = useServices();
  const { upsertItem } = useListCache<Collateral>(queryKeys.collateral);

  return async ({ photoIds, ...fields }: CollateralFields) => {
    const item = await uploadQueue.sendWithPhotos(photoIds, getKey =>
      api.saveCollateral({ ...fields, id, photoKeys: photoIds.map(getKey) }),
    );
    upsertItem(item);
    drafts.deleteDraft('collateral', id);
  };
}

export function useDiscardCollateralDraft(id: string) {
  const { drafts, uploadQueue } = useServices();

  return async () => {
    const photoIds = drafts.findDraft('collateral', id)?.values.photoIds ?? [];
    drafts.deleteDraft('collateral', id);
    await Promise.all(photoIds.map(uploadQueue.removePhoto));
  };
}

/** A copy of an item has the same keys, so its photos stay on the device. */
function useDeleteUnsharedPhotos({ id, photoKeys }: Collateral) {
  const { photos } = useServices();
  const queryClient = useQueryClient();
  const items = useCollateral().data ?? [];

  return async () => {
    const otherKeys = items
      .filter(item => item.id !== id)
      .flatMap(item => item.photoKeys);
    const unsharedKeys = photoKeys.filter(key => !otherKeys.includes(key));
    for (const key of unsharedKeys) {
      await photos.deleteStoredPhoto(key);
      queryClient.removeQueries({ queryKey: queryKeys.getPhotoPrefix(key) });
    }
  };
}

export function useDeleteCollateral(item: Collateral, onDeleted: () => void) {
  const { api } = useServices();
  const { removeItem } = useListCache(queryKeys.collateral);
  const discardDraft = useDiscardCollateralDraft(item.id);
  const deleteUnsharedPhotos = useDeleteUnsharedPhotos(item);
  return useMutation({
    async mutationFn() {
      await api.deleteCollateral(item.id).catch(ignoreNotFound);
      onDeleted();
      removeItem(item.id);
      await discardDraft();
      await deleteUnsharedPhotos();
    },
  });
}
