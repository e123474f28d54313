import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';

import { CANVAS_SIZE } from './Canvas';

const CENTER = CANVAS_SIZE / 2;
const MAP_RADIUS = CENTER - 10;

// Each entry is [x, y, width, height].
const BUILDINGS = [
  [6, 4, 68, 62],
  [92, 4, 34, 62],
  [130, 4, 38, 28],
  [130, 36, 38, 30],
  [188, 4, 58, 62],
  [262, 20, 60, 46],
  [0, 84, 40, 66],
  [44, 84, 30, 30],
  [44, 118, 30, 32],
  [188, 84, 26, 66],
  [218, 84, 28, 40],
  [262, 84, 60, 30],
  [0, 172, 74, 28],
  [0, 204, 74, 28],
  [92, 172, 44, 60],
  [140, 172, 28, 26],
  [140, 202, 28, 30],
  [188, 186, 40, 46],
  [20, 248, 54, 70],
  [92, 248, 76, 32],
  [92, 284, 76, 40],
];
const TREES = [
  [106, 98, 7],
  [121, 95, 5],
  [154, 134, 7],
  [140, 139, 5],
  [104, 136, 4],
];
const MINOR_ROADS = 'M83-20v360M254-20v160M-20 75h360M-20 240h200';
const MAJOR_ROADS = 'M178-20v360M-20 161h200c50 0 80-30 160-34';
const WATER = 'M350 160c-60 0-98 16-104 52s-52 30-54 130h158Z';

/** An invented street map in a circle. Its children are SVG elements drawn above the streets. */
export function MapDisc({ children }) {
  const { colors, map } = useTheme();
  return (
    <Svg width={CANVAS_SIZE} height={CANVAS_SIZE}>
      <Defs>
        <ClipPath id="disc">
          <Circle cx={CENTER} cy={CENTER} r={MAP_RADIUS} />
        </ClipPath>
      </Defs>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.greenTint} />
      <G clipPath="url(#disc)">
        <Rect width={CANVAS_SIZE} height={CANVAS_SIZE} fill={map.land} />
        <G transform={`rotate(-9 ${CENTER} ${CENTER})`}>
          <Path d={WATER} fill={map.water} />
          <Rect x={92} y={84} width={76} height={66} rx={6} fill={map.park} />
          <Path d="M92 122c26-2 44-12 76-26" stroke={map.land} strokeWidth={3} fill="none" />
          {TREES.map(([cx, cy, r]) => (
            <Circle key={cx} cx={cx} cy={cy} r={r} fill={colors.primary} opacity={0.4} />
          ))}
          {BUILDINGS.map(([x, y, width, height]) => (
            <Rect key={`${x},${y}`} {...{ x, y, width, height }} rx={4} fill={map.building} />
          ))}
          <Path d={MINOR_ROADS} stroke={map.road} strokeWidth={7} fill="none" />
          <Path d={MAJOR_ROADS} stroke={map.road} strokeWidth={11} fill="none" />
        </G>
        {children}
      </G>
    </Svg>
  );
}
