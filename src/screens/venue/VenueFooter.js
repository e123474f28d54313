import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/venue/Disclaimer';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useStyles } from '../../theme';
import { MAX_PINNED_FONT_SCALE } from '../../theme/typography';

/** The pinned disclaimer, with the main actions once a venue that still trades has loaded. */
export function VenueFooter({ venue }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const hasIcons = !useIsNarrowLayout();

  const openForm = () =>
    navigation.navigate('AddExperience', { venueId: venue.id, venueName: venue.name });

  return (
    <>
      <Disclaimer />
      {venue && !venue.isClosed && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon={hasIcons ? 'message-question-outline' : undefined}
            label={t('venue.ask')}
            maxFontScale={MAX_PINNED_FONT_SCALE}
            onPress={() => navigation.navigate('AskVenue', { venueId: venue.id })}
            style={styles.action}
          />
          <Button
            icon={hasIcons ? 'plus' : undefined}
            label={t('venue.addExperience')}
            maxFontScale={MAX_PINNED_FONT_SCALE}
            onPress={() => requireSignIn(openForm)}
            style={styles.action}
          />
        </View>
      )}
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    actions: { flexDirection: 'row', gap: spacing.ms },
    action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.ms },
  });
