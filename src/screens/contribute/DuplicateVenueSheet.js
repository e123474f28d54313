import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { VenueCard } from '../../components/venue/VenueCard';
import { useStyles } from '../../theme';

/** The warning that a new venue matches existing ones. */
export function DuplicateVenueSheet({ matches, onOpenVenue, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const renderOpenButton = (venue, props) => (
    <Button
      label={t('contribute.duplicateVenue.open')}
      onPress={() => onOpenVenue(venue)}
      {...props}
    />
  );
  const isSingleMatch = matches.length === 1;
  const footer = (
    <>
      {isSingleMatch && renderOpenButton(matches[0])}
      <Button variant="outline" label={t('contribute.duplicateVenue.edit')} onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title={t('contribute.duplicateVenue.title')} onClose={onClose} footer={footer}>
      <AppText color="textMuted">{t('contribute.duplicateVenue.message')}</AppText>
      {matches.map((venue) => (
        <VenueCard
          key={venue.id}
          venue={venue}
          style={styles.match}
          footer={!isSingleMatch && renderOpenButton(venue, { size: 'small' })}
        />
      ))}
    </Sheet>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({ match: { borderWidth: 1, borderColor: colors.chipBorder } });
