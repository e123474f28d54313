import { AxiosError } from 'axios';

/** @typedef {'network' | 'timeout' | 'refused' | 'server' | 'unauthorized'} ApiErrorKind */

/** A failed request. `code`, `fields` and `data` come from the response body, if there is one. */
export class ApiError extends Error {
  /** @param {{kind: ApiErrorKind, status?: number, data?: object}} failure */
  constructor({ kind, status = null, data = {} }) {
    super(`API request failed: kind=${kind}, status=${status}, code=${data.code}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = data.code ?? null;
    this.fields = data.fields ?? {};
    this.data = data;
  }
}

function classifyStatus(status) {
  if (status === 401) return 'unauthorized';
  if (status === 408 || status === 429 || status >= 500) return 'server';
  // A status below 400 means that the connection failed while the body was being read.
  return status >= 400 ? 'refused' : 'network';
}

/** @param {AxiosError} error */
export function toApiError({ code, response }) {
  if (code === AxiosError.ETIMEDOUT) return new ApiError({ kind: 'timeout' });
  if (!response) return new ApiError({ kind: 'network' });

  const { status, data } = response;
  return new ApiError({ kind: classifyStatus(status), status, data: data?.code ? data : {} });
}
