import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { useStyles } from '../../theme';

/** A row, inside a card, that opens a venue. */
export function VenueLink({ venue }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <ListRow
      icon="storefront-outline"
      tone="green"
      title={venue.name}
      subtitle={venue.address}
      onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}
      style={styles.row}
    />
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: spacing.ms,
      borderRadius: radius.tile,
      backgroundColor: colors.background,
    },
  });
