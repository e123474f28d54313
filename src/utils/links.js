import * as Linking from 'expo-linking';

import { i18n } from '../i18n';

import { showToast } from './toast';

export function showLinkFailure() {
  showToast({ type: 'error', message: i18n.t('common.linkFailed') });
}

/** Opens `url` in another app, and shows an error toast if no app handles it. */
export async function openExternalUrl(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showLinkFailure();
  }
}
