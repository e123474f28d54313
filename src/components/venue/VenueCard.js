import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useStyles } from '../../theme';
import { formatDistance } from '../../utils/format';
import { getCuisineLabel, getVenueIcon, isListedOnOpenStreetMap } from '../../utils/venueOptions';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

import { GuidanceBadge } from './GuidanceBadge';
import { InfoMeter } from './InfoMeter';
import { OpenStatus } from './OpenStatus';

/**
 * A venue in a list. It has no accessibility label, so that a screen reader reads all of its text.
 * @param {object} props Also takes the props of Pressable.
 * @param {import('../../api/schema').components['schemas']['Venue'] & {distanceMeters?: number}} props.venue
 * @param {import('react').ReactNode} [props.footer] Outside the pressable area, so it can hold buttons.
 */
export function VenueCard({ venue, footer, style, ...pressableProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowLayout();
  const nameLineLimit = useIsLargeText() ? 4 : 2;
  const [cuisine] = venue.cuisines;
  const typeLabel = cuisine
    ? getCuisineLabel(cuisine, t)
    : t(`guidance.category.${venue.category}`);
  const Content = pressableProps.onPress ? Touchable : View;
  return (
    <Card padded={false} style={style}>
      <Content style={styles.content} {...pressableProps}>
        {!isNarrow && (
          <IconTile icon={getVenueIcon(venue)} tone={venue.isClosed ? 'neutral' : 'green'} />
        )}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="cardTitle" numberOfLines={nameLineLimit} style={styles.name}>
              {venue.name}
            </AppText>
            {venue.distanceMeters !== undefined && (
              <AppText variant="captionStrong" color="textMuted">
                {formatDistance(venue.distanceMeters)}
              </AppText>
            )}
          </View>
          <AppText variant="small" color="textMuted" style={styles.subtitle}>
            {typeLabel} · <OpenStatus venue={venue} />
          </AppText>
          <GuidanceBadge venue={venue}>
            {venue.reportCount > 0 && <InfoMeter venue={venue} />}
            {venue.reportCount === 0 && isListedOnOpenStreetMap(venue) && (
              <AppText variant="caption" color="textMuted">
                {t('guidance.listedOnOpenStreetMap')}
              </AppText>
            )}
          </GuidanceBadge>
        </View>
      </Content>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    content: { flexDirection: 'row', gap: spacing.ms, padding: spacing.ms },
    text: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
    name: { flex: 1 },
    subtitle: { marginBottom: spacing.sm },
    footer: {
      marginHorizontal: spacing.ms,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
  });
