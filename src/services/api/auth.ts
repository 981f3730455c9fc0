import { createBearerHeader, type SendRequest } from './client';
import type {
  ChallengeAnswer,
  ChallengeRead,
  Credentials,
  PasswordResetAnswer,
  RegistrationCreate,
  TokensRead,
} from './schema';

export function createAuthApi(send: SendRequest) {
  const post = <Response>(action: string, data: object) =>
    send<Response>({ method: 'POST', url: `/auth/${action}`, data });

  return {
    startRegistration: (body: RegistrationCreate) =>
      post<ChallengeRead>('register', body),
    completeRegistration: (body: ChallengeAnswer) =>
      post<TokensRead>('verify', body),
    resendCode: (challengeId: string) =>
      post<ChallengeRead>('resend', { challengeId }),
    signIn: (body: Credentials) => post<TokensRead>('login', body),
    startPasswordReset: (identifier: string) =>
      post<ChallengeRead>('forgot', { identifier }),
    completePasswordReset: (body: PasswordResetAnswer) =>
      post<TokensRead>('reset', body),
    signOut: (accessToken: string) =>
      send({
        method: 'POST',
        url: '/auth/logout',
        headers: createBearerHeader(accessToken),
      }),
  };
}
