import { createContext, use } from 'react';

/**
 * What differs by environment. An entry point passes it to <App>.
 * @typedef {object} Services
 * @property {string} apiUrl The API's base URL, without a trailing slash.
 * @property {{get(): Promise<string | null>, set(token: string): Promise<void>, remove(): Promise<void>}} tokenStorage
 * @property {object} billing
 * @property {import('react').ComponentType} WebView Takes the props of react-native-webview.
 * @property {import('react').ComponentType<import('./DatePicker').DatePickerProps>} DatePicker
 * @property {(isRtl: boolean) => Promise<void>} setLayoutDirection
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return use(ServicesContext);
}
