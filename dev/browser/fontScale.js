import { Dimensions } from 'react-native';

/**
 * Stands in for the phone's text size setting, which react-native-web lacks. Chromium applies
 * `text-size-adjust` only while it emulates a phone.
 */
export function applyFontScale(fontScale) {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  // Icons and artwork keep their size on a phone too. A hidden map preview's credit does not.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    body { text-size-adjust: ${fontScale * 100}% }
    [aria-hidden='true']:not(:has(iframe)) { text-size-adjust: 100% }
  `);
  document.adoptedStyleSheets.push(styleSheet);
}
