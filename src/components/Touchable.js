import { Pressable } from 'react-native';

import { useTheme } from '../theme';

/** A Pressable with the button role that shows its pressed and disabled states. */
export function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  const { opacity } = useTheme();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
        style,
      ]}
      {...pressableProps}
    />
  );
}
