import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { useStyles } from '../../theme';

/** A heading like that of RowGroup, for content that is not a card of rows. */
export function SectionTitle({ children }) {
  const styles = useStyles(createStyles);
  return (
    <AppText role="heading" variant="overline" color="brown" style={styles.title}>
      {children}
    </AppText>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    title: { marginTop: spacing.sm, marginBottom: -spacing.xs, marginHorizontal: spacing.xs },
  });
