import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { queryKeys } from '../services/queryKeys';
import {
  createApplicationFormValues,
  createEmptyApplicationValues,
} from '../utils/forms/applicationForm';
import { isDraftSubmitted, mergeLoans } from '../utils/loans';
import { useDrafts, type DraftSource } from './useFormDraft';
import { useProducts } from './useProducts';
import { useServices } from './useServices';

export function useApplications() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.applications,
    queryFn: api.listApplications,
  });
}

export function useApplication(id: string, enabled = true) {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.getApplicationKey(id),
    queryFn: () => api.getApplication(id),
    enabled,
  });
}

/** The server's applications together with the drafts on this device. */
export function useLoans() {
  const { drafts } = useServices();
  const query = useApplications();
  const products = useProducts().data ?? [];
  const localDrafts = useDrafts('application');
  const applications = query.data;

  useFocusEffect(
    useCallback(() => {
      localDrafts
        .filter(draft => isDraftSubmitted(draft, applications ?? []))
        .forEach(draft => drafts.deleteDraft('application', draft.id));
    }, [applications, drafts, localDrafts]),
  );

  return {
    query,
    loans: mergeLoans(applications ?? [], localDrafts, products),
  };
}

/** Finds a draft on the device, then on the server, or starts one for `newProductId`. */
export function useApplicationDraft(id: string, newProductId?: string) {
  const { drafts } = useServices();
  const findLocalValues = () => drafts.findDraft('application', id)?.values;
  // Selects a value that the first keystroke, which creates the local draft, does not change.
  const localProductId = useStore(
    drafts.store,
    () => findLocalValues()?.productId ?? newProductId,
  );
  const productsQuery = useProducts();
  const applicationQuery = useApplication(id, localProductId === undefined);
  const application = applicationQuery.data;

  const productId = localProductId ?? application?.productId;
  const product = productsQuery.data?.find(
    candidate => candidate.id === productId,
  );
  const initialValues =
    findLocalValues() ??
    (application
      ? createApplicationFormValues(application)
      : product && createEmptyApplicationValues(product));
  const source: DraftSource<'application'> | undefined = initialValues && {
    kind: 'application',
    id,
    initialValues,
  };

  return {
    source,
    product,
    products: productsQuery.data,
    queries:
      localProductId === undefined
        ? [productsQuery, applicationQuery]
        : [productsQuery],
  };
}
