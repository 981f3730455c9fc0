import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasErrorCode } from '../services/api/ApiError';
import { queryKeys } from '../services/queryKeys';
import { useLanguage } from './useFormat';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

export function useActivity() {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.activity, queryFn: api.listActivity });
}

/** Keeps the language of the server's messages equal to the app's. */
export function useLanguageSync(): void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { data: user, dataUpdatedAt } = useQuery({
    queryKey: queryKeys.user,
    queryFn: api.getUser,
  });
  const { mutate: updateUser } = useMutation({
    mutationFn: api.updateUser,
    onSuccess: updatedUser =>
      queryClient.setQueryData(queryKeys.user, updatedUser),
  });

  // `dataUpdatedAt` repeats a failed update after the next refetch.
  useEffect(() => {
    if (isOnline && user && user.language !== language) {
      updateUser({ language });
    }
  }, [dataUpdatedAt, isOnline, language, updateUser, user]);
}

export function useDeletionRequests() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.deletionRequests,
    queryFn: api.listDeletionRequests,
  });
}

export function useRequestDeletion() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      try {
        return [await api.createDeletionRequest()];
      } catch (error) {
        if (hasErrorCode(error, 'deletion_already_requested')) {
          return api.listDeletionRequests();
        }
        throw error;
      }
    },
    onSuccess: requests =>
      queryClient.setQueryData(queryKeys.deletionRequests, requests),
  });
}
