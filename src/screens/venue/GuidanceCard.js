import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { CautionList } from '../../components/venue/CautionList';
import { IconLabel } from '../../components/venue/IconLabel';
import { InfoMeter } from '../../components/venue/InfoMeter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles, useTheme } from '../../theme';
import { formatRelativeDay } from '../../utils/format';

import { LevelExplanationSheet } from './LevelExplanationSheet';

const COMPACT_ICON_SIZE = 32;

function getContributorSummary({ contributorCount: count, lastVisitDate }, t) {
  return lastVisitDate
    ? t('venue.contributorsAndLastVisit', { count, when: formatRelativeDay(lastVisitDate) })
    : t('venue.contributors', { count });
}

export function GuidanceCard({ venue }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tone = useTheme().guidance[venue.guidance];
  const isLargeText = useIsLargeText();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const hasFooter = venue.contributorCount > 0 || Boolean(venue.explanation);
  const infoMeter = <InfoMeter showLevel venue={venue} />;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={tone.icon} tone={tone} size={isLargeText ? COMPACT_ICON_SIZE : undefined} />
        <View style={styles.text}>
          <AppText role="heading" variant="section" color={tone.color}>
            {t(`guidance.level.${venue.guidance}`)}
          </AppText>
          {!isLargeText && infoMeter}
        </View>
      </View>
      {venue.cautions.length > 0 && (
        <View style={styles.cautions}>
          <CautionList cautions={venue.cautions} />
        </View>
      )}
      {/* The cautions come first where little of the card fits on the screen. */}
      {isLargeText && infoMeter}
      {venue.underReviewCount > 0 && (
        <IconLabel
          icon="flag-outline"
          tone="warning"
          label={t('venue.underReview', { count: venue.underReviewCount })}
        />
      )}
      {hasFooter && (
        <View style={styles.footer}>
          {venue.contributorCount > 0 && (
            <AppText variant="caption" color="textMuted" style={styles.contributors}>
              {getContributorSummary(venue, t)}
            </AppText>
          )}
          {venue.explanation && (
            <Button
              variant="text"
              size="small"
              label={t('venue.why.title')}
              onPress={() => setIsExplanationOpen(true)}
              style={styles.explanationButton}
            />
          )}
        </View>
      )}
      {isExplanationOpen && (
        <LevelExplanationSheet venue={venue} onClose={() => setIsExplanationOpen(false)} />
      )}
    </Card>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.ms },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
    text: { flexShrink: 1 },
    cautions: {
      gap: spacing.sm,
      padding: spacing.ms,
      borderRadius: radius.tile,
      backgroundColor: colors.dangerTint,
    },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
      minHeight: sizes.touchTarget,
      marginBottom: -spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    contributors: { flexGrow: 1, flexBasis: '50%', paddingVertical: spacing.sm },
    explanationButton: { maxWidth: '100%', marginHorizontal: -spacing.sm },
  });
