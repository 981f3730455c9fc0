import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { hasErrorCode } from '../services/api/ApiError';
import type { Credentials } from '../services/api/schema';
import { queryKeys } from '../services/queryKeys';
import { useLanguage } from './useFormat';
import { createPrivacyNoticeOptions, usePrivacyNotice } from './useInstitution';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

export function useIdentifier(): string | null {
  return useStore(useServices().account, state => state.identifier);
}

/** Returns a function that sends a registration code for the notice that the user could read. */
export function useStartRegistration() {
  const { api, authentication } = useServices();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const displayedNotice = usePrivacyNotice().data;

  return async ({ identifier, password }: Credentials) => {
    const notice =
      displayedNotice ??
      (await queryClient.query({
        ...createPrivacyNoticeOptions(api),
        networkMode: 'always',
      }));
    try {
      await authentication.startRegistration({
        identifier,
        password,
        language,
        privacyNoticeVersion: notice.version,
      });
    } catch (error) {
      if (hasErrorCode(error, 'privacy_notice_changed')) {
        await queryClient.invalidateQueries({
          queryKey: queryKeys.privacyNotice,
        });
      }
      throw error;
    }
  };
}

/** The pending code of a code screen. Leaving the screen abandons the code. */
export function useChallenge() {
  const { account } = useServices();
  const navigation = useStackNavigation();
  const storedChallenge = useStore(account, state => state.challenge);
  // The stored challenge is cleared while the screen is still animating out.
  const [initialChallenge] = useState(storedChallenge);
  const challenge = storedChallenge ?? initialChallenge;
  if (!challenge) {
    throw new Error('a code screen requires account.challenge');
  }

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        account.setState({ challenge: null });
      }),
    [account, navigation],
  );

  /** Opens Sign in if an earlier answer succeeded and its response was lost. */
  const handleAnswerError = (error: unknown) => {
    if (!hasErrorCode(error, 'challenge_completed')) {
      throw error;
    }
    const params = { verifiedIdentifier: challenge.identifier };
    navigation.reset({
      routes: [{ name: 'Welcome' }, { name: 'SignIn', params }],
    });
  };

  return { challenge, handleAnswerError };
}
