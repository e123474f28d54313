import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../theme';
import { PRACTICE_ICONS } from '../../utils/practices';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/**
 * The yes and no counts of one practice, with a bar of their proportion.
 * @param {{practice: string, tally: {yes: number, no: number}}} props
 */
export function PracticeTally({ practice, tally: { yes, no } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const isAnswered = yes + no > 0;
  return (
    <View accessible style={styles.container}>
      <View style={!isLargeText && styles.row}>
        {!isLargeText && <Icon name={PRACTICE_ICONS[practice]} size={18} color="brown" />}
        <AppText variant="bodyStrong" style={!isLargeText && styles.name}>
          {t(`guidance.practice.${practice}`)}
        </AppText>
        <AppText variant="caption" color="textMuted" style={!isLargeText && styles.counts}>
          {isAnswered ? t('guidance.tally.counts', { yes, no }) : t('guidance.tally.unanswered')}
        </AppText>
      </View>
      <View style={styles.bar}>
        {yes > 0 && <View style={[styles.segment, styles.yes, { flexGrow: yes }]} />}
        {no > 0 && <View style={[styles.segment, styles.no, { flexGrow: no }]} />}
        {!isAnswered && <View style={[styles.segment, styles.unanswered]} />}
      </View>
    </View>
  );
}

const createStyles = ({ colors, guidance, radius, spacing }) =>
  StyleSheet.create({
    container: { gap: 6 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flex: 1 },
    counts: { maxWidth: '40%', textAlign: 'end' },
    bar: { flexDirection: 'row', gap: 2 },
    segment: { minWidth: 6, height: 6, borderRadius: radius.capsule },
    yes: { backgroundColor: guidance.dedicated.color },
    no: { backgroundColor: colors.danger },
    unanswered: { flexGrow: 1, backgroundColor: colors.divider },
  });
