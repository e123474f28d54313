import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { App } from '../../src/App';
import { isRtlLanguage } from '../../src/i18n/languages';
import { DemoAreaButton } from '../DemoAreaButton';
import { buildApiUrl } from '../apiUrl';
import { createFakeBilling } from '../fakeBilling';

import { BrowserDatePicker } from './BrowserDatePicker';
import { IframeWebView } from './IframeWebView';
import { browserTokenStorage } from './browserTokenStorage';
import { applyFontScale } from './fontScale';

applyFontScale(Number(localStorage.getItem('font-scale') ?? 1));

const services = {
  apiUrl: buildApiUrl(window.location.hostname),
  billing: createFakeBilling(),
  tokenStorage: browserTokenStorage,
  WebView: IframeWebView,
  DatePicker: BrowserDatePicker,
  // Modals render outside the root view and take their direction from the document.
  setLayoutDirection: async (isRtl) => {
    document.documentElement.dir = isRtl ? 'rtl' : 'ltr';
  },
};

export function BrowserRoot() {
  const { language } = useTranslation().i18n;
  return (
    <View lang={language} dir={isRtlLanguage(language) ? 'rtl' : 'ltr'} style={styles.root}>
      <App services={services} />
      {/* Browser tests and screenshots show the app alone. */}
      {!navigator.webdriver && <DemoAreaButton />}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
