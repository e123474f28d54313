import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useStyles } from '../../theme';

/** @param {{actions: object[]}} props Button props, from start to end. */
export function ActionRow({ actions }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} size="small" style={styles.action} {...action} />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1, minWidth: '40%' },
  });
