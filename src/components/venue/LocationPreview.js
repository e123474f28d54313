import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { PinPicker } from '../../map/PinPicker';
import { useStyles } from '../../theme';

const HEIGHT = 150;

/** A small map of one position that takes no touches, so the page scrolls over it. */
export function LocationPreview({ lat, lng }) {
  const styles = useStyles(createStyles);
  // The map's credit grows with the text, and must stay clear of the pin.
  const height = HEIGHT * useFontScale();
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      {/* PinPicker reads `value` only when it mounts. */}
      <PinPicker key={`${lat},${lng}`} value={{ lat, lng }} />
    </View>
  );
}

const createStyles = ({ radius }) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', borderRadius: radius.tile, pointerEvents: 'none' },
  });
