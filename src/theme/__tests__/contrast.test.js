import { createTheme } from '../createTheme';

// WCAG 2.2 success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_NON_TEXT_CONTRAST = 3;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const [darker, lighter] = hexColors.map(getRelativeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** Returns [foreground name, background name, foreground, background] for each combination. */
function combineColors(foregrounds, backgrounds) {
  return Object.entries(foregrounds).flatMap(([foregroundName, foreground]) =>
    Object.entries(backgrounds).map(([backgroundName, background]) => [
      foregroundName,
      backgroundName,
      foreground,
      background,
    ]),
  );
}

test('black on white has the maximum ratio', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', false],
  ['dark', true],
])('the %s theme', (_name, isDark) => {
  const { colors, guidance, map, tones } = createTheme({ isDark, language: 'en' });
  const { background, surface, divider, text, textMuted, primary, onPrimary, inputBorder } = colors;

  const textPairs = [
    ...combineColors({ text, textMuted }, { background, surface, divider, land: map.land }),
    ...combineColors({ onPrimary }, { primary }),
    ...Object.entries({ ...tones, ...guidance }).flatMap(([name, { color, tint }]) => [
      ...combineColors({ [name]: color }, { background, surface }),
      ...combineColors({ [name]: color, text, textMuted }, { [`the ${name} tint`]: tint }),
    ]),
  ];
  const nonTextPairs = [
    ...combineColors({ inputBorder }, { background, surface }),
    ...combineColors({ position: map.position }, { land: map.land }),
  ];

  test.each(textPairs)('%s text on %s meets AA', (_foreground, _background, ...pair) => {
    expect(getContrastRatio(...pair)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(nonTextPairs)('%s on %s meets AA', (_foreground, _background, ...pair) => {
    expect(getContrastRatio(...pair)).toBeGreaterThanOrEqual(MIN_NON_TEXT_CONTRAST);
  });
});
