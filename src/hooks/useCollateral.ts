import { useMutation, useQuery } from '@tanstack/react-query';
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

export function useDeleteCollateral(id: string, onDeleted: () => void) {
  const { api } = useServices();
  const { removeItem } = useListCache(queryKeys.collateral);
  const discardDraft = useDiscardCollateralDraft(id);
  return useMutation({
    async mutationFn() {
      await api.deleteCollateral(id).catch(ignoreNotFound);
      onDeleted();
      removeItem(id);
      await discardDraft();
    },
  });
}
