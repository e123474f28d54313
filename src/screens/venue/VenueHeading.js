import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconTile } from '../../components/IconTile';
import { PageTitle } from '../../components/PageTitle';
import { OpenStatus } from '../../components/venue/OpenStatus';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useLocationStore } from '../../stores/location';
import { useStyles, useTheme } from '../../theme';
import { getDistanceMeters } from '../../utils/coordinates';
import { formatDistance } from '../../utils/format';
import { openExternalUrl } from '../../utils/links';
import { isolateDirection, preventWrapping } from '../../utils/text';
import { getVenueIcon, getVenueTypeLabel } from '../../utils/venueOptions';

import { getDirectionsUrl, getPhoneUrl } from './venueLinks';

const CUISINE_LIMIT = 3;

export function VenueHeading({ venue }) {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowLayout();
  // From the diner, and never from a searched place, which this screen does not name.
  const position = useLocationStore((state) => state.position);
  const distance = position && preventWrapping(formatDistance(getDistanceMeters(position, venue)));
  const links = [
    { label: t('venue.directions'), icon: 'directions', url: getDirectionsUrl(venue) },
    venue.phone && { label: t('venue.call'), icon: 'phone-outline', url: getPhoneUrl(venue.phone) },
    venue.website && { label: t('venue.website'), icon: 'web', url: venue.website },
  ].filter(Boolean);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.text}>
          <PageTitle overline={getVenueTypeLabel(venue, t, CUISINE_LIMIT)} title={venue.name} />
          <AppText variant="small" color="textMuted">
            <OpenStatus venue={venue} />
            {[venue.address, distance]
              .filter(Boolean)
              .map((part) => ` · ${isRtl ? isolateDirection(part) : part}`)}
          </AppText>
        </View>
        {!isNarrow && (
          <IconTile
            icon={getVenueIcon(venue)}
            tone={{ color: colors.green, tint: colors.surface }}
            size={60}
          />
        )}
      </View>
      <ChipRow>
        {links.map(({ label, icon, url }) => (
          <Chip
            key={icon}
            label={label}
            icon={isNarrow ? undefined : icon}
            onPress={() => openExternalUrl(url)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.ms },
    text: { flex: 1, gap: 2 },
  });
