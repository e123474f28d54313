import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { GuidanceIcon } from '../../components/venue/GuidanceIcon';
import { IconLabel } from '../../components/venue/IconLabel';
import { useIsListDeferred } from '../../hooks/lists';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useStyles, useTheme } from '../../theme';
import { getListIcon, getListName } from '../../utils/lists';

const NARROW_TILE_SIZE = 32;

function listMoves(index, listCount, t) {
  return [
    index > 0 && { name: 'moveUp', label: t('saved.moveUp'), toIndex: index - 1 },
    index < listCount - 1 && { name: 'moveDown', label: t('saved.moveDown'), toIndex: index + 1 },
    index > 1 && { name: 'moveToTop', label: t('saved.moveToTop'), toIndex: 0 },
  ].filter(Boolean);
}

function listNotes(savedVenues, isDeferred, t) {
  const changedCount = savedVenues.filter(({ change }) => change).length;
  const cautionCount = savedVenues.filter(({ venue }) => venue.cautions.length > 0).length;
  return [
    changedCount > 0 && {
      icon: 'history',
      tone: 'danger',
      label: t('saved.changedCount', { count: changedCount }),
    },
    cautionCount > 0 && {
      icon: 'alert-circle-outline',
      tone: 'danger',
      label: t('saved.cautionCount', { count: cautionCount }),
    },
    isDeferred && { icon: 'cellphone', tone: 'brown', label: t('saved.onlyOnThisPhone') },
  ].filter(Boolean);
}

export function ListCard({ list, index, listCount, venuesById, onMove, onPress }) {
  const { t } = useTranslation();
  const { guidance } = useTheme();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowLayout();
  const savedVenues = list.venueIds.flatMap((venueId) => venuesById.get(venueId) ?? []);
  const levels = Object.keys(guidance).filter((level) =>
    savedVenues.some(({ venue }) => venue.guidance === level),
  );
  const name = getListName(list, t);
  const venueCountLabel = t('saved.venueCount', { count: list.venueIds.length });
  const notes = listNotes(savedVenues, useIsListDeferred(list.id), t);
  const moves = listMoves(index, listCount, t);

  return (
    <Card padded={false} style={styles.card}>
      <Touchable
        aria-label={[name, venueCountLabel, ...notes.map(({ label }) => label)].join(', ')}
        accessibilityActions={moves.map(({ toIndex, ...action }) => action)}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(moves.find((move) => move.name === nativeEvent.actionName).toIndex)
        }
        onPress={onPress}
        style={styles.content}
      >
        <IconTile
          icon={getListIcon(list)}
          tone="brown"
          size={isNarrow ? NARROW_TILE_SIZE : undefined}
        />
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {name}
          </AppText>
          <View style={styles.summary}>
            {levels.map((level) => (
              <GuidanceIcon key={level} level={level} size={22} />
            ))}
            <AppText variant="small" color="textMuted">
              {venueCountLabel}
            </AppText>
          </View>
          {notes.map((note) => (
            <IconLabel key={note.icon} {...note} />
          ))}
        </View>
      </Touchable>
      {listCount > 1 && (
        <Sortable.Handle style={styles.handle}>
          <View testID={`drag-handle-${list.id}`}>
            <Icon name="drag-horizontal-variant" color="textMuted" />
          </View>
        </Sortable.Handle>
      )}
    </Card>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.ms,
      paddingStart: spacing.ms,
      paddingVertical: spacing.ms,
    },
    text: { flex: 1, gap: spacing.xs },
    summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
    handle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.control,
      height: sizes.control,
    },
  });
