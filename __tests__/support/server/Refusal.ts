import type { ErrorCode, ErrorRead } from '../../../src/services/api/schema';
import type { HttpResponse } from './types';

/** An error response. A route handler throws it to refuse the request. */
export class Refusal extends Error implements HttpResponse {
  readonly body: string;

  constructor(
    readonly status: number,
    code: ErrorCode,
    details: Pick<ErrorRead, 'fields' | 'retryAfterSeconds'> = {},
  ) {
    super(`status=${status} code=${code}`);
    this.body = JSON.stringify({
      code,
      message: this.message,
      ...details,
    } satisfies ErrorRead);
  }
}
