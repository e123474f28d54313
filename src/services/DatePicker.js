import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../theme';
import { parseDate, toIsoDate } from '../utils/dates';

const MODES = {
  date: { parse: parseDate, serialize: toIsoDate, iosDisplay: 'inline' },
  time: {
    parse: (clockTime) => new Date(`2000-01-01T${clockTime}:00`),
    serialize: (date) => date.toTimeString().slice(0, 5),
    iosDisplay: 'spinner',
  },
};

/**
 * @typedef {object} DatePickerProps
 * @property {'date' | 'time'} [mode]
 * @property {string} value YYYY-MM-DD, or HH:MM in the time mode.
 * @property {string} [maximumDate] YYYY-MM-DD.
 * @property {(value: string) => void} onChange Called before `onClose` if the user picked a value.
 * @property {() => void} onClose
 */

/**
 * The platform's date or time picker as a modal that is open while it is mounted.
 * @param {DatePickerProps} props
 */
export function DatePicker({ mode = 'date', value, maximumDate, onChange, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { parse, serialize, iosDisplay } = MODES[mode];
  const [selectedDate, setSelectedDate] = useState(() => parse(value));
  const pickerProps = {
    mode,
    value: selectedDate,
    maximumDate: maximumDate && parseDate(maximumDate),
  };

  const confirmDate = (date) => {
    onChange(serialize(date));
    onClose();
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_event, date) => confirmDate(date)}
        onDismiss={onClose}
      />
    );
  }

  return (
    <Sheet
      visible
      title={t(`common.picker.${mode}`)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => confirmDate(selectedDate)} />}
    >
      <DateTimePicker
        {...pickerProps}
        display={iosDisplay}
        locale={i18n.language}
        accentColor={colors.green}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
