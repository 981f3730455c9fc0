import type { Persistence } from './persistence';

/** A 6-digit code that was sent and not yet entered. */
export interface Challenge {
  id: string;
  purpose: 'registration' | 'passwordReset';
  identifier: string;
  resendAt: number;
}

export interface Account {
  /** The owner of the drafts and photos on this device. It outlasts an expired session. */
  userId: string | null;
  identifier: string | null;
  isSignedIn: boolean;
  biometricUnlock: 'unasked' | 'enabled' | 'disabled';
  challenge: Challenge | null;
}

export function createAccountStore(persistence: Persistence) {
  return persistence.createPersistedStore<Account>('account', {
    userId: null,
    identifier: null,
    isSignedIn: false,
    biometricUnlock: 'unasked',
    challenge: null,
  });
}

export type AccountStore = ReturnType<typeof createAccountStore>;
