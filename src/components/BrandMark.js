import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme';
import brandMark from '../theme/brandMark.json';

/** The logo: a crossed ear of wheat in a map pin. */
export function BrandMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={brandMark.viewBox}>
      <Path d={brandMark.pin} fill={colors.primary} />
      <Path d={brandMark.ear} fill={colors.onPrimary} />
      <Path d={brandMark.slash} stroke={colors.primary} strokeWidth={9} />
      <Path d={brandMark.slash} stroke={colors.onPrimary} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
