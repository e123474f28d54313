import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { useStyles } from '../theme';

/** The attribution that the tiles' licences require, and a note where the map has no streets. */
export function MapCredit({ isStreetDetailMissing }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      {isStreetDetailMissing && (
        <AppText variant="captionStrong" color="textMuted" style={styles.text}>
          {t('discover.map.noStreetDetail')}
        </AppText>
      )}
      <View style={styles.credit}>
        <AppText language="en" variant="caption" color="textMuted" style={styles.text}>
          {t('discover.map.credit')}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ map, radius, spacing }) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 2,
      paddingHorizontal: spacing.ms,
      paddingVertical: spacing.xs,
      pointerEvents: 'none',
    },
    text: {
      paddingHorizontal: spacing.xs,
      borderRadius: radius.tile,
      backgroundColor: map.land,
      fontSize: 10,
      lineHeight: 14,
    },
    credit: { flexShrink: 1, marginStart: 'auto' },
  });
