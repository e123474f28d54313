import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useStyles } from '../../theme';
import { countDaysSince } from '../../utils/dates';
import { formatDate } from '../../utils/format';
import { formatHoursInterval } from '../../utils/hoursFormat';

/** @param {{weekHours: import('../../api/venues').VenueDetail['weekHours']}} props */
export function WeekHours({ weekHours }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return weekHours.map(({ date, intervals }) => {
    const textProps =
      countDaysSince(date) === 0 ? { variant: 'bodyStrong' } : { color: 'textMuted' };
    return (
      <View key={date} accessible style={styles.day}>
        <AppText {...textProps}>{formatDate(date, { weekday: 'long' })}</AppText>
        <AppText {...textProps} align="end" style={styles.intervals}>
          {intervals.map((interval) => formatHoursInterval(interval, t)).join('\n') ||
            t('venue.hours.closedAllDay')}
        </AppText>
      </View>
    );
  });
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
    intervals: { flexGrow: 1, maxWidth: '100%' },
  });
