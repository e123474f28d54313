import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme/typography';

/** Returns the scale at which text is drawn: the system's setting, which can exceed our limit. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
