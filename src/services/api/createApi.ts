import type { FileTransfer } from '../device/types';
import { createAccountApi } from './account';
import { createApplicationsApi } from './applications';
import { createAuthApi } from './auth';
import { createBearerHeader, type SendRequest } from './client';
import { createCollateralApi } from './collateral';
import { createInstitutionApi } from './institution';
import { createKycApi } from './kyc';
import { createLiveUpdatesApi, type OpenWebSocket } from './liveUpdates';
import { createMediaApi } from './media';
import type { TokenManager } from './tokens';

interface ApiOptions {
  baseUrl: string;
  sendRequest: SendRequest;
  tokenManager: TokenManager;
  fileTransfer: FileTransfer;
  openWebSocket: OpenWebSocket;
}

export function createApi(options: ApiOptions) {
  const { sendRequest, tokenManager } = options;
  const sendAuthenticated: SendRequest = config =>
    tokenManager.sendWithToken(accessToken =>
      sendRequest({ ...config, headers: createBearerHeader(accessToken) }),
    );

  return {
    ...createAuthApi(sendRequest),
    ...createInstitutionApi(sendRequest),
    ...createAccountApi(sendAuthenticated),
    ...createKycApi(sendAuthenticated),
    ...createApplicationsApi(sendAuthenticated),
    ...createCollateralApi(sendAuthenticated),
    ...createMediaApi({ ...options, send: sendAuthenticated }),
    ...createLiveUpdatesApi(options),
  };
}

export type Api = ReturnType<typeof createApi>;
