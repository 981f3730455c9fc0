import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActivityMessage, ReadyMessage } from '../services/api/schema';
import { queryKeys } from '../services/queryKeys';
import { showToast } from '../services/toast';
import { describeActivity, isOfficerActivity } from '../utils/activity';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useIsLocked } from './useLock';
import { useServices } from './useServices';

/** Runs the upload queue and live updates while the app is unlocked and online. */
export function useBackgroundSync(): void {
  const { t } = useTranslation();
  const { api, uploadQueue } = useServices();
  const queryClient = useQueryClient();
  const isLocked = useIsLocked();
  const isAppActive = useIsAppActive();
  const canSync = useIsOnline() && !isLocked;

  const handleMessage = useEffectEvent(
    (message: ReadyMessage | ActivityMessage) => {
      queryClient.invalidateQueries({ queryKey: queryKeys.live });
      if (message.type === 'activity' && isOfficerActivity(message)) {
        const { title, ...tonedIcon } = describeActivity(t, message);
        showToast(title, tonedIcon);
      }
    },
  );

  useEffect(
    () => (canSync ? uploadQueue.startQueue() : undefined),
    [canSync, uploadQueue],
  );

  useEffect(
    () =>
      canSync && isAppActive
        ? api.subscribeToUpdates(message => handleMessage(message))
        : undefined,
    [api, canSync, isAppActive],
  );
}
