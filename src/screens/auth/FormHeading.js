import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useStyles } from '../../theme';

export function FormHeading({ title, message }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const createStyles = ({ spacing }) => StyleSheet.create({ heading: { gap: spacing.xs } });
