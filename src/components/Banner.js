import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A tinted notice. With `onPress` it is a button with a chevron.
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {string} [props.icon]
 * @param {string} [props.tone] A key of `theme.tones`.
 */
export function Banner({
  title,
  message,
  icon = 'information-outline',
  tone = 'brown',
  onPress,
  style,
  children,
}) {
  const { color, tint } = useTheme().tones[tone];
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.banner, { backgroundColor: tint }, style]}>
      <Icon name={icon} color={color} />
      <View aria-live="polite" style={styles.text}>
        {title ? (
          <AppText variant="chip" color={color}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="small" color={color}>
            {message}
          </AppText>
        ) : null}
        {children}
      </View>
      {onPress && <Icon name="chevron-right" color={color} />}
    </Container>
  );
}

const createStyles = ({ radius, spacing }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.ms,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.ms,
      borderRadius: radius.card,
    },
    text: { flex: 1 },
  });
