import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../theme';
import { parseDate, toIsoDate } from '../utils/dates';

/**
 * @typedef {object} DatePickerProps
 * @property {string} value YYYY-MM-DD.
 * @property {string} [maximumDate] YYYY-MM-DD.
 * @property {(value: string) => void} onChange Called before `onClose` if the user picked a date.
 * @property {() => void} onClose
 */

/**
 * The platform's date picker as a modal that is open while it is mounted.
 * @param {DatePickerProps} props
 */
export function DatePicker({ value, maximumDate, onChange, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parseDate(value));
  const pickerProps = {
    mode: 'date',
    value: selectedDate,
    maximumDate: maximumDate && parseDate(maximumDate),
  };

  const confirmDate = (date) => {
    onChange(toIsoDate(date));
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
      title={t('common.pickDate')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => confirmDate(selectedDate)} />}
    >
      <DateTimePicker
        {...pickerProps}
        display="inline"
        locale={i18n.language}
        accentColor={colors.green}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
