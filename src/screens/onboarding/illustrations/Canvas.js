import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The width and height of the coordinate system that every illustration is drawn in. */
export const CANVAS_SIZE = 320;

const MIN_SCALE = 0.3;

/** Scales a decorative illustration to the space that the text leaves, or omits it if none is left. */
export function Canvas({ children }) {
  const [scale, setScale] = useState(0);
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setScale(Math.min(layout.width, layout.height, CANVAS_SIZE) / CANVAS_SIZE);

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.frame}>
      {scale >= MIN_SCALE && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    maxHeight: CANVAS_SIZE + 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
  canvas: { position: 'absolute', width: CANVAS_SIZE, height: CANVAS_SIZE },
});
