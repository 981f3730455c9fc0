import { onlineManager } from '@tanstack/react-query';
import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosRequestConfig,
} from 'axios';
import { ApiError, createResponseError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

export type SendRequest = <Response = void>(
  config: AxiosRequestConfig,
) => Promise<Response>;

export function assertOnline(): void {
  if (!onlineManager.isOnline()) {
    throw new ApiError('offline', 'the device has no network connection');
  }
}

export function createBearerHeader(accessToken: string) {
  return { Authorization: `Bearer ${accessToken}` };
}

export function createRequestSender(
  baseURL: string,
  adapter?: AxiosAdapter,
): SendRequest {
  const client = axios.create({
    baseURL,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return async config => {
    assertOnline();
    try {
      const { status, data } = await client.request(config);
      if (status !== 204 && typeof data === 'string') {
        // A captive portal or a carrier's top-up page answers 200 with HTML.
        throw new ApiError('unreachable', `status=${status} has no JSON body`);
      }
      return data;
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      if (error.response) {
        throw createResponseError(error.response.status, error.response.data);
      }
      throw new ApiError(
        error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
        error.message,
      );
    }
  };
}
