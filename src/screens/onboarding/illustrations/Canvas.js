import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** The width and height of the coordinate system that every illustration is drawn in. */
export const CANVAS_SIZE = 320;

const MAX_WIDTH_RATIO = 0.85;
const MAX_HEIGHT_RATIO = 0.39;

/**
 * Scales a decorative illustration to the window.
 * @param {{heightRatio?: number}} props The largest share of the window's height that it may take.
 */
export function Canvas({ heightRatio = MAX_HEIGHT_RATIO, children }) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(CANVAS_SIZE, width * MAX_WIDTH_RATIO, height * heightRatio);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <View style={[styles.canvas, { transform: [{ scale: size / CANVAS_SIZE }] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  canvas: { width: CANVAS_SIZE, height: CANVAS_SIZE },
});
