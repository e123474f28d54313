import { Text } from 'react-native';

import { isRtlLanguage } from '../i18n/languages';
import { useTheme } from '../theme';
import { getTypography, MAX_FONT_SCALE } from '../theme/typography';

/**
 * @param {object} props Also takes the props of Text.
 * @param {string} [props.variant] A key of `theme.typography`.
 * @param {string} [props.color] A key of `theme.colors`, or a colour taken from the theme.
 * @param {'start' | 'center' | 'end'} [props.align]
 * @param {string} [props.language] The text's language, if it differs from the app's.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  language,
  style,
  ...textProps
}) {
  const theme = useTheme();
  const typography = language ? getTypography(language) : theme.typography;
  const isRtl = language ? isRtlLanguage(language) : theme.isRtl;
  const direction = isRtl ? 'rtl' : 'ltr';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // iOS then enlarges titles along its own curve, as Android 14 does with all large type.
      dynamicTypeRamp={variant === 'title' ? 'title1' : undefined}
      lang={language}
      accessibilityLanguage={language}
      style={[
        typography[variant],
        { color: theme.colors[color] ?? color, textAlign: align, writingDirection: direction },
        language && { direction },
        style,
      ]}
      {...textProps}
    />
  );
}
