import { createTheme } from '../../theme/createTheme';
import { ICON_PATHS } from '../page/pinImage';

test('the page has a path for the icon of each guidance level', () => {
  const { guidance } = createTheme({ isDark: false, language: 'en' });

  const iconNames = Object.values(guidance).map(({ icon }) => icon);

  expect(Object.keys(ICON_PATHS).sort()).toEqual(iconNames.sort());
});
