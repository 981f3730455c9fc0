import type { SendRequest } from './client';
import type {
  ActivityEventRead,
  DeletionRequestRead,
  PasswordUpdate,
  UserRead,
  UserUpdate,
} from './schema';

const RECENT_EVENT_COUNT = 10;

export function createAccountApi(send: SendRequest) {
  return {
    getUser: () => send<UserRead>({ url: '/me' }),
    updateUser: (data: UserUpdate) =>
      send<UserRead>({ method: 'PATCH', url: '/me', data }),
    changePassword: (data: PasswordUpdate) =>
      send({ method: 'POST', url: '/auth/change-password', data }),
    listActivity: () =>
      send<ActivityEventRead[]>({
        url: '/activity',
        params: { limit: RECENT_EVENT_COUNT },
      }),
    listDeletionRequests: () =>
      send<DeletionRequestRead[]>({ url: '/deletion-requests' }),
    createDeletionRequest: () =>
      send<DeletionRequestRead>({ method: 'POST', url: '/deletion-requests' }),
  };
}
