import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useServices } from '../../services/ServicesContext';
import { useStyles } from '../../theme';
import { formatClockTime } from '../../utils/format';
import { formatWeekday } from '../../utils/hoursFormat';
import { ALL_DAYS } from '../../utils/openingPeriods';
import { toggleItem } from '../../utils/toggleItem';

function getPeriodNote({ days, opens, closes }, t) {
  if (days.length === 0) return t('contribute.hours.noDays');
  if (opens === closes) return t('guidance.hours.allDay');
  return closes < opens && closes !== '00:00' ? t('contribute.hours.nextDay') : null;
}

/** @param {{period: import('../../utils/openingPeriods').OpeningPeriod}} props */
export function OpeningPeriodEditor({ period, onChange, onRemove }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const styles = useStyles(createStyles);
  const [editedTimeField, setEditedTimeField] = useState(null);
  const isNarrow = useIsNarrowLayout();
  const note = getPeriodNote(period, t);

  const renderTime = (field) => {
    const time = formatClockTime(period[field]);
    return (
      <Chip
        icon={isNarrow ? undefined : 'clock-outline'}
        label={time}
        aria-label={t(`contribute.hours.timeLabel.${field}`, { time })}
        onPress={() => setEditedTimeField(field)}
      />
    );
  };

  return (
    <View style={styles.period}>
      <View style={styles.header}>
        <View style={styles.times}>
          {renderTime('opens')}
          <AppText aria-hidden color="textMuted">
            –
          </AppText>
          {renderTime('closes')}
        </View>
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={t('contribute.hours.remove')}
          onPress={onRemove}
        />
      </View>
      <ChipRow>
        {ALL_DAYS.map((day) => (
          <Chip
            key={day}
            icon={null}
            label={formatWeekday(day, 'short')}
            aria-label={formatWeekday(day, 'long')}
            selected={period.days.includes(day)}
            onPress={() => onChange({ ...period, days: toggleItem(period.days, day) })}
          />
        ))}
      </ChipRow>
      {note && (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      )}
      {editedTimeField && (
        <DatePicker
          mode="time"
          value={period[editedTimeField]}
          onChange={(time) => onChange({ ...period, [editedTimeField]: time })}
          onClose={() => setEditedTimeField(null)}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    period: {
      gap: spacing.sm,
      padding: spacing.ms,
      borderRadius: radius.tile,
      backgroundColor: colors.background,
    },
    header: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
    times: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
    },
  });
