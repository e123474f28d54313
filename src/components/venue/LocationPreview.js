import { StyleSheet, View } from 'react-native';

import { PinPicker } from '../../map/PinPicker';
import { useStyles } from '../../theme';

/** A small map of one position that takes no touches, so the page scrolls over it. */
export function LocationPreview({ lat, lng }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.frame}>
      {/* PinPicker reads `value` only when it mounts. */}
      <PinPicker key={`${lat},${lng}`} value={{ lat, lng }} />
    </View>
  );
}

const createStyles = ({ radius }) =>
  StyleSheet.create({
    frame: { height: 150, overflow: 'hidden', borderRadius: radius.tile, pointerEvents: 'none' },
  });
