import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';
import { Disclaimer } from '../../components/venue/Disclaimer';
import { GuidanceBadge } from '../../components/venue/GuidanceBadge';
import { useStyles, useTheme } from '../../theme';

import { getLevelReasons } from './levelReasons';

const LEVELS = ['dedicated', 'well_prepared', 'some_safeguards', 'higher_risk'];

/** @param {{venue: import('../../api/venues').VenueDetail, onClose: () => void}} props */
export function LevelExplanationSheet({ venue, onClose }) {
  const { t } = useTranslation();
  const { guidance } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Sheet visible title={t('venue.why.title')} onClose={onClose} footer={<Disclaimer />}>
      <GuidanceBadge venue={venue} />
      <AppText variant="bodyStrong">{t(`guidance.levelDescription.${venue.guidance}`)}</AppText>
      {getLevelReasons(venue, t).map(({ icon, tone = 'brown', text }) => (
        <View key={text} style={styles.reason}>
          <IconTile round icon={icon} tone={tone} size={32} />
          <AppText style={styles.reasonText}>{text}</AppText>
        </View>
      ))}
      <View style={styles.scale}>
        <AppText role="heading" variant="overline" color="brown" style={styles.scaleTitle}>
          {t('venue.why.scaleTitle')}
        </AppText>
        {LEVELS.map((level) => (
          <View
            key={level}
            style={[
              styles.level,
              level === venue.guidance && { backgroundColor: guidance[level].tint },
            ]}
          >
            <Icon name={guidance[level].icon} size={20} color={guidance[level].color} />
            <View style={styles.levelText}>
              <AppText variant="chip" color={guidance[level].color} style={styles.label}>
                {t(`guidance.level.${level}`)}
              </AppText>
              <AppText variant="small" style={styles.label}>
                {t(`venue.why.threshold.${level}`)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    reason: { flexDirection: 'row', gap: spacing.ms },
    reasonText: { flex: 1, paddingTop: spacing.xs },
    levelText: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    label: { flexShrink: 1 },
    scale: { padding: spacing.sm, borderRadius: radius.card, backgroundColor: colors.background },
    scaleTitle: { padding: spacing.sm },
    level: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.sm,
      borderRadius: radius.tile,
    },
  });
