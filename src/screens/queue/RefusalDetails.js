import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { VenueCard } from '../../components/venue/VenueCard';
import { chooseExistingVenue } from '../../hooks/submissions';
import { useStyles } from '../../theme';
import { getRefusalMessage, showErrorToast } from '../../utils/errors';

/** Says why the server refused a submission, and offers the choices that a duplicate leaves. */
export function RefusalDetails({ submission: { key, refusal } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { matches = [], reportId } = refusal;

  return (
    <>
      <AppText variant="small" color="danger">
        {getRefusalMessage(refusal, t)}
      </AppText>
      {reportId && (
        <AppText variant="small" color="textMuted">
          {t('queue.duplicateReportHint')}
        </AppText>
      )}
      {matches.map((venue) => (
        <VenueCard
          key={venue.id}
          venue={venue}
          onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}
          footer={
            <Button
              size="small"
              label={t('queue.useMatch')}
              aria-label={t('queue.useMatchLabel', { name: venue.name })}
              onPress={() => chooseExistingVenue(key, venue).catch(showErrorToast)}
            />
          }
          style={styles.match}
        />
      ))}
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({ match: { borderWidth: 1, borderColor: colors.chipBorder } });
