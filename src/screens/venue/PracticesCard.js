import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/venue/IconLabel';
import { PracticeTally } from '../../components/venue/PracticeTally';
import { useStyles } from '../../theme';
import { PRACTICES } from '../../utils/practices';

const STAFF_KNOWLEDGE_TONES = { high: 'green', medium: 'neutral', low: 'warning' };

/** @param {{venue: import('../../api/venues').VenueDetail}} props */
export function PracticesCard({ venue: { tallies, staffKnowledgeCounts } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // Most venues also serve gluten, so that tally is shown only once a diner has said otherwise.
  const practices = PRACTICES.filter(
    (practice) => practice !== 'fullyGfVenue' || tallies.fullyGfVenue.yes > 0,
  );
  const knowledgeLevels = Object.keys(STAFF_KNOWLEDGE_TONES).filter(
    (level) => staffKnowledgeCounts[level] > 0,
  );
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="cardTitle">
        {t('venue.practices')}
      </AppText>
      {practices.map((practice) => (
        <PracticeTally key={practice} practice={practice} tally={tallies[practice]} />
      ))}
      {knowledgeLevels.length > 0 && (
        <View style={styles.knowledge}>
          {knowledgeLevels.map((level) => (
            <IconLabel
              key={level}
              tinted
              icon="account-tie-outline"
              tone={STAFF_KNOWLEDGE_TONES[level]}
              label={`${t(`guidance.staffKnowledge.${level}`)} · ${staffKnowledgeCounts[level]}`}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.ms },
    knowledge: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  });
