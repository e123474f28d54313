import { useTheme } from '../theme';
import { IconSet } from '../theme/iconSet';

const DIRECTIONAL_ICON_PATTERN = /-(left|right)$|^(login|logout|send|undo|open-in-new)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/**
 * A decorative icon. Icons that point along the reading direction mirror in right-to-left layouts.
 * @param {{name: string, size?: number, color?: string, style?: object}} props `color` is a key of
 *   `theme.colors`, or a colour taken from the theme.
 */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors, isRtl } = useTheme();
  return (
    <IconSet
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={[isRtl && DIRECTIONAL_ICON_PATTERN.test(name) && MIRRORED_STYLE, style]}
    />
  );
}
