import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { useStyles } from '../theme';

import { AppText } from './AppText';

// With less room than this at the default text size, the action moves below the text.
const MIN_TEXT_WIDTH = 120;

/** @param {{title: string, overline?: string, subtitle?: string, action?: import('react').ReactNode}} props */
export function PageTitle({ title, overline, subtitle, action, style }) {
  const styles = useStyles(createStyles);
  const fontScale = useFontScale();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.ms },
    // Not flexShrink: Yoga gives a row's only growing and shrinking child a basis of 0.
    text: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  });
