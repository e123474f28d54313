import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

import { AppText } from './AppText';

/** @param {{title: string, overline?: string, subtitle?: string, action?: import('react').ReactNode}} props */
export function PageTitle({ title, overline, subtitle, action, style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        {overline ? (
          <AppText variant="overline" color="brown">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle ? <AppText color="textMuted">{subtitle}</AppText> : null}
      </View>
      {action}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
    text: { flex: 1, gap: 2 },
  });
