import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { PracticeTally } from '../../../components/venue/PracticeTally';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useStyles } from '../../../theme';

import { Canvas } from './Canvas';
import { MapDisc } from './MapDisc';
import { MapPin } from './MapPin';

export function PurposeIllustration() {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <Canvas>
      <MapDisc />
      <MapPin level="dedicated" x={158} y={100} size={64} />
      <MapPin level="well_prepared" x={68} y={172} size={46} />
      <MapPin level="some_safeguards" x={250} y={152} size={42} />
      {!isLargeText && (
        <Card style={styles.tally}>
          <PracticeTally practice="dedicatedFryer" tally={{ yes: 4, no: 1 }} />
        </Card>
      )}
    </Canvas>
  );
}

const createStyles = ({ shadows, spacing }) =>
  StyleSheet.create({
    tally: {
      position: 'absolute',
      start: spacing.lg,
      end: spacing.lg,
      bottom: spacing.ms,
      paddingVertical: spacing.ms,
      ...shadows.floating,
    },
  });
