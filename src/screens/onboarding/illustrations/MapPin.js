import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useStyles, useTheme } from '../../../theme';

/** A teardrop pin of a guidance level, centred on the canvas coordinates `x` and `y`. */
export function MapPin({ level, x, y, size }) {
  const { color, icon } = useTheme().guidance[level];
  const styles = useStyles(createStyles);
  const radius = size / 2;
  return (
    <View style={[styles.pin, { start: x - radius, top: y - radius, width: size, height: size }]}>
      <View style={[styles.teardrop, { backgroundColor: color, borderRadius: radius }]} />
      <Icon name={icon} size={size * 0.54} color="surface" />
    </View>
  );
}

const createStyles = ({ colors, isRtl, shadows }) =>
  StyleSheet.create({
    pin: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
    teardrop: {
      ...StyleSheet.absoluteFill,
      borderBottomEndRadius: 4,
      borderWidth: 2,
      borderColor: colors.surface,
      // Turns the pointed corner downwards.
      transform: [{ rotate: isRtl ? '-45deg' : '45deg' }],
      ...shadows.raised,
    },
  });
