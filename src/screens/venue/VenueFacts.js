import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useStyles } from '../../theme';
import { formatOpeningHours } from '../../utils/hoursFormat';

import { WeekHours } from './WeekHours';

/** The opening hours, the other listed details and the way to correct them. */
export function VenueFacts({ venue }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const meals = venue.mealTypes.map((meal) => t(`guidance.meal.${meal}`)).join(' · ');
  const diets = venue.dietaryTags.map((diet) => t(`guidance.diet.${diet}`)).join(' · ');
  return (
    <>
      <AppText role="heading" variant="section" style={styles.title}>
        {t('venue.facts.title')}
      </AppText>
      {venue.openingHours ? (
        <Card style={styles.hours}>
          <AppText role="heading" variant="cardTitle">
            {t('venue.hours.title')}
          </AppText>
          {venue.weekHours ? (
            <WeekHours weekHours={venue.weekHours} />
          ) : (
            <AppText color="textMuted">{formatOpeningHours(venue.openingHours, t)}</AppText>
          )}
        </Card>
      ) : null}
      <RowGroup>
        {meals ? (
          <ListRow icon="silverware-fork-knife" title={t('venue.facts.meals')} subtitle={meals} />
        ) : null}
        {diets ? <ListRow icon="leaf" title={t('venue.facts.diets')} subtitle={diets} /> : null}
        <ListRow
          icon="pencil-outline"
          title={t('venue.facts.correct')}
          subtitle={t('venue.facts.correctHint')}
          onPress={() =>
            requireSignIn(() => navigation.navigate('SuggestCorrection', { venueId: venue.id }))
          }
        />
      </RowGroup>
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ title: { marginTop: spacing.ms }, hours: { gap: spacing.sm } });
