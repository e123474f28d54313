import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { useTheme } from '../../src/theme';

/** @param {import('../../src/services/DatePicker').DatePickerProps} props */
export function BrowserDatePicker({ mode = 'date', value, maximumDate, onChange, onClose }) {
  const { t } = useTranslation();
  const { colors, radius, spacing, typography } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  const confirmDate = () => {
    onChange(selectedDate);
    onClose();
  };

  return (
    <Sheet
      visible
      title={t(`common.picker.${mode}`)}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={!selectedDate} onPress={confirmDate} />}
    >
      <input
        type={mode}
        aria-label={t(`common.picker.${mode}`)}
        value={selectedDate}
        max={maximumDate}
        onChange={(event) => setSelectedDate(event.target.value)}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radius.tile,
          backgroundColor: colors.surface,
          color: colors.text,
          fontFamily: typography.body.fontFamily,
          fontSize: typography.cardTitle.fontSize,
        }}
      />
    </Sheet>
  );
}
