import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';

import { Icon } from './Icon';

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string | {color: string, tint: string}} [props.tone] A key of `theme.tones`, or a pair.
 * @param {number} [props.size]
 * @param {boolean} [props.round]
 */
export function IconTile({ icon, tone = 'green', size = 48, round = false, style }) {
  const { tones } = useTheme();
  const { color, tint } = typeof tone === 'string' ? tones[tone] : tone;
  const borderRadius = round ? size / 2 : size / 4;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tint },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
