import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconLabel } from '../../components/venue/IconLabel';
import { VenueCard } from '../../components/venue/VenueCard';
import { addVenueToList, removeVenueFromList } from '../../hooks/lists';
import { useQueuedReports } from '../../hooks/submissions';
import { useStyles } from '../../theme';
import { showErrorToast } from '../../utils/errors';
import { playSelectionHaptic } from '../../utils/haptics';
import { getListName } from '../../utils/lists';
import { showToast } from '../../utils/toast';

function listNotes(change, queuedCount, t) {
  const { previousGuidance, hasNewCaution } = change ?? {};
  return [
    previousGuidance && {
      icon: 'history',
      tone: 'warning',
      label: t('saved.list.levelChanged', { level: t(`guidance.level.${previousGuidance}`) }),
    },
    hasNewCaution && { icon: 'history', tone: 'danger', label: t('saved.list.newCaution') },
    queuedCount > 0 && {
      icon: 'clock-outline',
      tone: 'brown',
      label: t('queue.notice.title', { count: queuedCount }),
    },
  ].filter(Boolean);
}

/** `venueId` is the id in the list, which differs from `venue.id` after a merge. */
export function SavedVenueCard({ list, venueId, venue, change, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const queuedCount = useQueuedReports(venue.id).filter(({ refusal }) => !refusal).length;
  const notes = listNotes(change, queuedCount, t);

  async function removeVenue() {
    const index = list.venueIds.indexOf(venueId);
    await removeVenueFromList(list.id, venueId);
    playSelectionHaptic();
    showToast({
      message: t('saved.list.removed', { name: getListName(list, t) }),
      action: {
        label: t('saved.list.undo'),
        onPress: () => addVenueToList(list.id, venueId, index).catch(showErrorToast),
      },
    });
  }

  const footer = (
    <View style={styles.footer}>
      <View style={styles.notes}>
        {notes.map((note) => (
          <IconLabel key={note.label} tinted {...note} />
        ))}
        {notes.length === 0 && (
          <AppText variant="small" color="textMuted" numberOfLines={1}>
            {venue.address}
          </AppText>
        )}
      </View>
      <IconButton
        icon="playlist-remove"
        variant="plain"
        label={t('saved.list.removeLabel', { name: venue.name })}
        onPress={() => removeVenue().catch(showErrorToast)}
        style={styles.removeButton}
      />
    </View>
  );

  return (
    <VenueCard
      venue={venue}
      footer={footer}
      onPress={() => navigation.navigate('VenueDetail', { venueId })}
      style={style}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    notes: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
    removeButton: { margin: -spacing.sm },
  });
