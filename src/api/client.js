import { create, isCancel } from 'axios';

import { ApiError, toApiError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

let session = { getToken: () => null, onUnauthorized: () => {} };

/** Rejects with an `ApiError`, unless the request was cancelled. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // The server expects `meal=lunch&meal=dinner`.
  paramsSerializer: { indexes: null },
});

/**
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => string | null} options.getToken
 * @param {() => void} options.onUnauthorized Called when the server rejects the current token.
 */
export function configureApiClient({ baseUrl, getToken, onUnauthorized }) {
  apiClient.defaults.baseURL = baseUrl;
  session = { getToken, onUnauthorized };
}

function formatAuthorization(token) {
  return `Bearer ${token}`;
}

/** Request options that bind a request to `token`, whichever session is current when it starts. */
export function withToken(token) {
  return { headers: { Authorization: formatAuthorization(token) } };
}

function addAuthorization(config) {
  const token = session.getToken();
  if (token && !config.headers.has('Authorization')) {
    config.headers.set('Authorization', formatAuthorization(token));
  }
  return config;
}

/** A captive portal answers 200 with HTML, which must not count as a delivered request. */
function requireJsonBody(response) {
  if (response.status !== 204 && typeof response.data !== 'object') {
    throw new ApiError({ kind: 'network' });
  }
  return response;
}

function rejectWithApiError(error) {
  if (isCancel(error)) throw error;

  const apiError = toApiError(error);
  const usedCurrentToken =
    error.config?.headers.get('Authorization') === formatAuthorization(session.getToken());
  if (apiError.kind === 'unauthorized' && usedCurrentToken) session.onUnauthorized();
  throw apiError;
}

apiClient.interceptors.request.use(addAuthorization);
apiClient.interceptors.response.use(requireJsonBody, rejectWithApiError);
