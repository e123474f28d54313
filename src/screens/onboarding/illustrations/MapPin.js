import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme';

// Drawn in a 40 x 52 box, with the centre of its head at (20, 20).
const TEARDROP = 'M7.3 32.7a18 18 0 1 1 25.4 0L22 44a2.8 2.8 0 0 1-4 0Z';
const ASPECT_RATIO = 52 / 40;

/** A pin of a guidance level, with its head centred on the canvas coordinates `x` and `y`. */
export function MapPin({ level, x, y, size }) {
  const { colors, guidance } = useTheme();
  const { color, icon } = guidance[level];
  return (
    <View style={[styles.pin, { start: x - size / 2, top: y - size / 2, width: size }]}>
      <Svg width={size} height={size * ASPECT_RATIO} viewBox="0 0 40 52">
        <Ellipse cx={20} cy={46} rx={8} ry={3} fill={colors.scrim} opacity={0.3} />
        <Path d={TEARDROP} fill={color} stroke={colors.surface} strokeWidth={2} />
      </Svg>
      <View style={[styles.head, { width: size, height: size }]}>
        <Icon name={icon} size={size / 2} color="surface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
  head: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
