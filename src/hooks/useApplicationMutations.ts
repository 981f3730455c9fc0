import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  hasErrorCode,
  ignoreNotFound,
  isTransientError,
} from '../services/api/ApiError';
import type {
  ApplicationRead,
  ApplicationSummaryRead,
  ProductRead,
} from '../services/api/schema';
import { queryKeys } from '../services/queryKeys';
import {
  createApplicationDraftSchema,
  type ApplicationFields,
  type ApplicationFormValues,
} from '../utils/forms/applicationForm';
import { useApplications } from './useApplications';
import { useListCache } from './useListCache';
import { useServices } from './useServices';

function useCacheApplication() {
  const queryClient = useQueryClient();
  const { upsertItem } = useListCache<ApplicationSummaryRead>(
    queryKeys.applications,
  );
  return (application: ApplicationRead) => {
    queryClient.setQueryData(
      queryKeys.getApplicationKey(application.id),
      application,
    );
    upsertItem(application);
  };
}

/** Saves on the device at once. The draft moves to the server if that accepts it. */
export function useSaveApplicationDraft(id: string, product: ProductRead) {
  const { api, drafts } = useServices();
  const cacheApplication = useCacheApplication();
  const { mutate: moveToServer } = useMutation({
    mutationFn: (values: ApplicationFormValues) =>
      api.saveApplication({
        id,
        ...createApplicationDraftSchema(product).parse(values),
      }),
    onSuccess(application, values) {
      cacheApplication(application);
      const isUnchanged =
        drafts.findDraft('application', id)?.values === values;
      if (isUnchanged) {
        drafts.deleteDraft('application', id);
      }
    },
  });

  return (initialValues: ApplicationFormValues) => {
    const values = drafts.findDraft('application', id)?.values ?? initialValues;
    drafts.saveDraft('application', id, values);
    moveToServer(values);
  };
}

/** `product` must be the one on screen: the server refuses if its maximum APR has changed. */
export function useSubmitApplication(id: string, product: ProductRead) {
  const { api, drafts } = useServices();
  const queryClient = useQueryClient();
  const cacheApplication = useCacheApplication();

  async function saveAndSubmit(
    fields: ApplicationFields,
  ): Promise<ApplicationRead> {
    try {
      const { version } = await api.saveApplication({ id, ...fields });
      return await api.submitApplication(id, {
        version,
        maxApr: product.maxApr,
      });
    } catch (error) {
      // An earlier submit succeeded and its response was lost.
      if (hasErrorCode(error, 'application_locked')) {
        return api.getApplication(id);
      }
      if (!isTransientError(error)) {
        queryClient.invalidateQueries({ queryKey: queryKeys.products });
        queryClient.invalidateQueries({ queryKey: queryKeys.live });
      }
      throw error;
    }
  }

  return async (fields: ApplicationFields) => {
    cacheApplication(await saveAndSubmit(fields));
    drafts.deleteDraft('application', id);
  };
}

export function useWithdrawApplication(id: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.withdrawApplication(id),
    onSuccess: useCacheApplication(),
  });
}

export function useDeleteApplicationDraft(id: string, onDeleted: () => void) {
  const { api, drafts } = useServices();
  const { removeItem } = useListCache(queryKeys.applications);
  const isOnServer = useApplications().data?.some(
    application => application.id === id,
  );
  return useMutation({
    async mutationFn() {
      if (isOnServer) {
        await api.deleteApplication(id).catch(ignoreNotFound);
        removeItem(id);
      }
      onDeleted();
      drafts.deleteDraft('application', id);
    },
  });
}
