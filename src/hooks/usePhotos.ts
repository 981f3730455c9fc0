import { usePreventRemove } from '@react-navigation/native';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { PhotoSize } from '../services/api/media';
import type { PhotoSource } from '../services/device/types';
import { queryKeys } from '../services/queryKeys';
import { isUploadPending } from '../stores/uploadQueue';
import { useServices } from './useServices';

const PHOTO_PICK_KEY = ['photoPick'];

interface PhotoPickFailure {
  source: PhotoSource;
  status: 'denied' | 'failed';
}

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

/** Picks up to `maxCount` photos and queues them for upload. */
export function usePhotoPicker(
  maxCount: number,
  onPicked: (photoIds: string[]) => void,
) {
  const { photos } = useServices();
  const [failure, setFailure] = useState<PhotoPickFailure | null>(null);
  const { mutate, isPending } = useMutation({
    mutationKey: PHOTO_PICK_KEY,
    mutationFn: (source: PhotoSource) => photos.pickPhotos(source, maxCount),
    onSuccess(result, source) {
      if (result.status === 'picked') {
        onPicked(result.fileNames);
      } else if (result.status !== 'cancelled') {
        setFailure({ source, status: result.status });
      }
    },
  });
  // Leaving the screen during the resize would keep the photos out of its draft.
  usePreventRemove(isPending, () => {});

  function pickPhotos(source: PhotoSource): void {
    Keyboard.dismiss();
    setFailure(null);
    mutate(source);
  }

  return {
    isPicking: isPending,
    failure,
    pickPhotos,
    dismissFailure: () => setFailure(null),
  };
}

export type PhotoPickerState = ReturnType<typeof usePhotoPicker>;

/** Resizing continues after the picker closes, and the photos join the form only then. */
export function useIsPickingPhotos(): boolean {
  return useIsMutating({ mutationKey: PHOTO_PICK_KEY }) > 0;
}
