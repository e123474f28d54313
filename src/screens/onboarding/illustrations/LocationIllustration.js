import { Circle } from 'react-native-svg';

import { useTheme } from '../../../theme';

import { Canvas, CANVAS_SIZE } from './Canvas';
import { MapDisc } from './MapDisc';
import { MapPin } from './MapPin';

const CENTER = { cx: CANVAS_SIZE / 2, cy: CANVAS_SIZE / 2 };

export function LocationIllustration() {
  const { colors, map } = useTheme();
  return (
    <Canvas>
      <MapDisc>
        <Circle {...CENTER} r={112} fill={map.position} opacity={0.07} />
        <Circle
          {...CENTER}
          r={112}
          fill="none"
          stroke={map.position}
          strokeWidth={1.5}
          strokeDasharray="3 7"
          strokeLinecap="round"
        />
        <Circle {...CENTER} r={64} fill={map.position} opacity={0.1} />
        <Circle {...CENTER} r={32} fill={map.position} opacity={0.16} />
        <Circle {...CENTER} r={12} fill={map.position} stroke={colors.surface} strokeWidth={4} />
      </MapDisc>
      <MapPin level="dedicated" x={222} y={88} size={52} />
      <MapPin level="well_prepared" x={86} y={110} size={42} />
      <MapPin level="some_safeguards" x={104} y={222} size={38} />
    </Canvas>
  );
}
