import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

import { Button } from './Button';

/**
 * Buttons that share a row, and move to further rows when their labels need the width.
 * @param {{actions: object[], size?: 'large' | 'small'}} props `actions` are Button props.
 */
export function ButtonRow({ actions, size }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} size={size} style={styles.button} {...action} />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, flexShrink: 1, minWidth: '34%', paddingHorizontal: spacing.ms },
  });
