import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useStyles } from '../../theme';

export function FormSection({ title, children }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {title ? (
        <AppText role="heading" variant="overline" color="brown">
          {title}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

const createStyles = ({ spacing }) => StyleSheet.create({ card: { gap: spacing.md } });
