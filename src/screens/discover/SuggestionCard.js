import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/venue/IconLabel';
import { VenueCard } from '../../components/venue/VenueCard';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useStyles } from '../../theme';
import { getOpenState } from '../../utils/openState';

/** A suggested venue with the reason for its place in the order. */
export function SuggestionCard({ venue, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOpen = getOpenState(venue, useCurrentMinute()).state === 'open';
  const reason = (
    <View style={styles.reason}>
      <AppText variant="small" color="textMuted">
        {t(`guidance.levelDescription.${venue.guidance}`)}
      </AppText>
      {!isOpen && (
        <IconLabel
          icon="clock-alert-outline"
          tone="warning"
          label={t('discover.suggestions.hoursUnknown')}
        />
      )}
    </View>
  );
  return <VenueCard venue={venue} footer={reason} onPress={onPress} />;
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ reason: { gap: spacing.xs, paddingBottom: 2 } });
