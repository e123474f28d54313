import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

const HEIGHT = 320;

/** A gradient from the level's tint to the background, behind the top of Venue Detail. */
export function GuidanceBackdrop({ level }) {
  const { colors, guidance } = useTheme();
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} style={styles.backdrop}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={guidance[level].tint} />
          <Stop offset="1" stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', top: 0 } });
