import axios, {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { FakeServer } from './FakeServer';
import type { HttpResponse } from './types';

function sendRequest(server: FakeServer, config: InternalAxiosRequestConfig) {
  const timeoutCode = config.transitional?.clarifyTimeoutError
    ? AxiosError.ETIMEDOUT
    : AxiosError.ECONNABORTED;

  return new Promise<HttpResponse>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AxiosError('timeout exceeded', timeoutCode)),
      config.timeout,
    );
    server
      .handleRequest({
        method: config.method ?? 'get',
        url: axios.getUri(config),
        body: config.data && JSON.parse(config.data),
        authorization: config.headers.Authorization?.toString(),
      })
      .then(resolve, error =>
        reject(AxiosError.from(error, AxiosError.ERR_NETWORK)),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** Sends requests to `server`, and fails in the same ways as axios's XMLHttpRequest adapter. */
export function createHttpAdapter(server: FakeServer): AxiosAdapter {
  return async config => {
    const { status, body } = await sendRequest(server, config);
    const response = {
      status,
      statusText: '',
      data: body,
      headers: {},
      config,
    };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(
        `status=${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
}
