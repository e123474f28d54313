import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.tone] A key of `theme.tones`.
 * @param {object} [props.action] Button props.
 * @param {object} [props.secondaryAction] Button props.
 */
export function EmptyState({ icon, tone, title, message, action, secondaryAction, style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={72} style={styles.icon} />
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const createStyles = ({ radius, sizes, spacing }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.lg,
    },
    icon: { marginBottom: spacing.sm },
    message: { maxWidth: sizes.dialog },
    action: {
      minWidth: sizes.dialog / 2,
      marginTop: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.capsule,
    },
  });
