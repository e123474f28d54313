import { ApiError } from '../api/errors';
import { i18n } from '../i18n';
import { StorageError } from '../stores/storage';

import { showToast } from './toast';

/** Translates an error body by its `code`, or returns its `message` for an unknown code. */
export function getRefusalMessage({ code, message }, t) {
  return t(`errors.code.${code}`, { defaultValue: message ?? t('errors.kind.refused') });
}

export function getErrorMessage(error, t) {
  if (error instanceof StorageError) return t('errors.storage');
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  return error.code ? getRefusalMessage(error.data, t) : t(`errors.kind.${error.kind}`);
}

/**
 * Shows `error` in a toast, with a retry action unless the server refused the request.
 * A 401 shows nothing, because sign-in opens instead.
 *
 * @param {Error} error
 * @param {() => void} [retry]
 */
export function showErrorToast(error, retry) {
  if (error.kind === 'unauthorized') return;
  const canRetry = retry && error.kind !== 'refused';
  showToast({
    type: 'error',
    message: getErrorMessage(error, i18n.t),
    action: canRetry ? { label: i18n.t('common.retry'), onPress: retry } : undefined,
  });
}
