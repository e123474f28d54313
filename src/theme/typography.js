const FONT_FAMILIES = {
  500: 'PlusJakartaSans_500Medium',
  700: 'PlusJakartaSans_700Bold',
  800: 'PlusJakartaSans_800ExtraBold',
};

const TYPE_SCALE = {
  title: { fontSize: 28, lineHeight: 34, weight: '800', letterSpacing: -0.5 },
  section: { fontSize: 20, lineHeight: 26, weight: '800', letterSpacing: -0.2 },
  cardTitle: { fontSize: 16, lineHeight: 22, weight: '700' },
  body: { fontSize: 15, lineHeight: 22, weight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 22, weight: '700' },
  chip: { fontSize: 13, lineHeight: 18, weight: '700' },
  small: { fontSize: 13, lineHeight: 18, weight: '500' },
  caption: { fontSize: 12, lineHeight: 17, weight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 17, weight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 17,
    weight: '800',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
};

/** Text follows the system text size up to this scale. */
export const MAX_FONT_SCALE = 2;

// Plus Jakarta Sans has no glyphs for the scripts of these languages.
const SYSTEM_FONT_LANGUAGES = ['ar', 'el', 'ja', 'zh'];
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.5;

const mapTypeScale = (createStyle) =>
  Object.fromEntries(Object.entries(TYPE_SCALE).map(([name, step]) => [name, createStyle(step)]));

const brandTypography = mapTypeScale(({ weight, ...style }) => ({
  ...style,
  fontFamily: FONT_FAMILIES[weight],
}));

// No letterSpacing: it separates joined Arabic letters.
const systemTypography = mapTypeScale(({ weight, fontSize }) => ({
  fontSize,
  fontWeight: weight,
  lineHeight: Math.round(fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO),
}));

/** Returns the text styles, by variant, in a font that covers the script of `language`. */
export function getTypography(language) {
  return SYSTEM_FONT_LANGUAGES.includes(language) ? systemTypography : brandTypography;
}
