import { errorCodeValues, type ErrorCode, type ErrorRead } from './schema';

/** Failures for which the server sent no response. */
type ClientErrorCode = 'offline' | 'unreachable' | 'timeout' | 'file_missing';

export type ApiErrorCode = ErrorCode | ClientErrorCode;

interface ApiErrorDetails extends Pick<
  ErrorRead,
  'fields' | 'retryAfterSeconds'
> {
  status?: number;
}

const TRANSIENT_CODES: ApiErrorCode[] = [
  'offline',
  'unreachable',
  'timeout',
  'internal_error',
  'service_unavailable',
];

const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether sending the same request again can succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_CODES);
}

function isErrorBody(body: unknown): body is ErrorRead {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    errorCodeValues.some(code => code === body.code)
  );
}

export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) {
    const { code, message, ...details } = body;
    return new ApiError(code, message, { ...details, status });
  }
  // A proxy or the body size limit answers in HTML or plain text.
  const code = CODES_BY_STATUS[status] ?? 'service_unavailable';
  return new ApiError(code, `status=${status} has no known error body`, {
    status,
  });
}

/** For a DELETE request, 404 means that an earlier attempt succeeded. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}
