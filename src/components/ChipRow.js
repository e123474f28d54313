import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

/** Lays chips out in wrapping rows. It takes the props of View. */
export function ChipRow(viewProps) {
  const styles = useStyles(createStyles);
  return <View style={styles.row} {...viewProps} />;
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
