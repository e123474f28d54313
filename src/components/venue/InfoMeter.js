import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { preventWrapping } from '../../utils/text';
import { AppText } from '../AppText';

const BAR_HEIGHTS = [6, 9, 12];
const FILLED_BAR_COUNTS = { none: 0, limited: 1, moderate: 2, strong: 3 };

/**
 * How much the community has reported on a venue.
 * @param {object} props
 * @param {import('../../api/schema').components['schemas']['Venue']} props.venue
 * @param {boolean} [props.showLevel] Names the level before the report count.
 */
export function InfoMeter({ venue: { infoLevel, reportCount }, showLevel = false }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const countLabel =
    reportCount > 0 ? t('guidance.reportCount', { count: reportCount }) : t('guidance.noReports');
  const fullLabel = `${t(`guidance.infoLevel.${infoLevel}`)} · ${preventWrapping(countLabel)}`;
  return (
    <View accessible aria-label={fullLabel} style={styles.row}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[styles.bar, { height }, index < FILLED_BAR_COUNTS[infoLevel] && styles.filled]}
          />
        ))}
      </View>
      <AppText variant={showLevel ? 'small' : 'caption'} color="textMuted" style={styles.label}>
        {showLevel ? fullLabel : countLabel}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
    bar: { width: 4, borderRadius: radius.capsule, backgroundColor: colors.chipBorder },
    filled: { backgroundColor: colors.brown },
    label: { flexShrink: 1 },
  });
