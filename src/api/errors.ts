import type { ErrorResponse } from './types';

/** The server answered with its own error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, body: ErrorResponse) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
  }
}

/** No answer from the server arrived. The request may still have been applied. */
export class ConnectionError extends Error {
  constructor(cause: unknown) {
    super('The request received no response from the server.', { cause });
    this.name = 'ConnectionError';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
