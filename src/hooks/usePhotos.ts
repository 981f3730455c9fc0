import { usePreventRemove } from '@react-navigation/native';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { PhotoSize } from '../services/api/media';
import type { PhotoSource } from '../services/device/types';
import { queryKeys } from '../services/queryKeys';
import { isUploadPending } from '../stores/uploadQueue';
import { useServices } from './useServices';

const PHOTO_PICK_KEY = ['photoPick'];

export function usePhotoUri(photoId: string, size: PhotoSize) {
  const { photos } = useServices();
  return useQuery({
    queryKey: queryKeys.getPhotoKey(photoId, size),
    queryFn: () => photos.getPhotoUri(photoId, size),
    staleTime: Infinity,
    networkMode: 'always',
    refetchOnReconnect: true,
    // A file URI changes with each iOS app update.
    meta: { isPersisted: false },
  });
}

/** The combined upload state of `photoIds`. `fraction` is between 0 and 1. */
export function useUploadStatus(photoIds: string[]) {
  const { uploadQueue } = useServices();
  const allUploads = useStore(uploadQueue.store, state => state.uploads);
  const { activeFileName, fraction, failureCount } = useStore(
    uploadQueue.progressStore,
  );

  const uploads = allUploads.filter(upload =>
    photoIds.includes(upload.fileName),
  );
  const pendingUploads = uploads.filter(isUploadPending);
  const isActive = pendingUploads.some(
    upload => upload.fileName === activeFileName,
  );
  const remainingCount = pendingUploads.length - (isActive ? fraction : 0);
  return {
    isActive,
    isPending: pendingUploads.length > 0,
    isRetrying: failureCount > 0,
    fraction: 1 - remainingCount / Math.max(uploads.length, 1),
    refusalCode: uploads.find(upload => upload.refusalCode)?.refusalCode,
  };
}

/** Picks up to `maxCount` photos and queues them for upload. It resumes an interrupted pick of `fieldId`. */
export function usePhotoPicker(
  fieldId: string,
  maxCount: number,
  onPicked: (photoIds: string[]) => void,
) {
  const { photoPicks } = useServices();
  const {
    data: result,
    variables: source,
    isPending,
    mutate,
    reset,
  } = useMutation({
    mutationKey: PHOTO_PICK_KEY,
    mutationFn: (newSource: PhotoSource) =>
      photoPicks.pickPhotos({ fieldId, source: newSource }, maxCount),
  });
  // Leaving the screen during the resize would keep the photos out of its draft.
  usePreventRemove(isPending, () => {});

  useEffect(() => {
    const pick = photoPicks.findPendingPick(fieldId);
    if (pick) {
      mutate(pick.source);
    }
  }, [fieldId, mutate, photoPicks]);

  const completePick = useEffectEvent(() => {
    if (result?.status === 'picked') {
      onPicked(result.fileNames);
    }
    photoPicks.clearPendingPick();
  });

  // Unlike `onSuccess`, an effect does not run after an unmount, so the pick then stays pending.
  useEffect(() => {
    if (result) {
      completePick();
    }
  }, [result]);

  function pickPhotos(newSource: PhotoSource): void {
    Keyboard.dismiss();
    mutate(newSource);
  }

  const status = result?.status;
  const hasFailed = status === 'denied' || status === 'failed';
  return {
    isPicking: isPending,
    failure: hasFailed && source ? { source, status } : null,
    pickPhotos,
    dismissFailure: reset,
  };
}

export type PhotoPickerState = ReturnType<typeof usePhotoPicker>;

/** Resizing continues after the picker closes, and the photos join the form only then. */
export function useIsPickingPhotos(): boolean {
  return useIsMutating({ mutationKey: PHOTO_PICK_KEY }) > 0;
}
