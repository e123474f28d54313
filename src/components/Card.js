import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

import { Touchable } from './Touchable';

/** A rounded surface. With `onPress` it is a button. */
export function Card({ padded = true, style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, padded && styles.padded, style]} {...props} />;
}

const createStyles = ({ colors, radius, shadows, spacing }) =>
  StyleSheet.create({
    card: { borderRadius: radius.card, backgroundColor: colors.surface, ...shadows.card },
    padded: { padding: spacing.md },
  });
