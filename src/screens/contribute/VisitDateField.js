import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldGroup } from '../../components/FieldGroup';
import { useServices } from '../../services/ServicesContext';
import { countDaysSince, toIsoDate } from '../../utils/dates';
import { formatDate } from '../../utils/format';

import { useField } from './useField';

function getDateDaysAgo(dayCount) {
  const date = new Date();
  date.setDate(date.getDate() - dayCount);
  return toIsoDate(date);
}

export function VisitDateField({ control }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { value, error, onChange } = useField(control, 'visitDate');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('contribute.report.visitDate');
  const dayCount = countDaysSince(value);
  const isOtherDate = dayCount !== 0 && dayCount !== 1;
  return (
    <FieldGroup label={label} error={error}>
      <ChipRow role="radiogroup" aria-label={label}>
        <Chip
          role="radio"
          label={t('contribute.report.today')}
          selected={dayCount === 0}
          onPress={() => onChange(getDateDaysAgo(0))}
        />
        <Chip
          role="radio"
          label={t('contribute.report.yesterday')}
          selected={dayCount === 1}
          onPress={() => onChange(getDateDaysAgo(1))}
        />
        <Chip
          role="radio"
          icon="calendar-outline"
          label={isOtherDate ? formatDate(value) : t('contribute.report.pickDate')}
          selected={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      {isPickerOpen && (
        <DatePicker
          value={value}
          maximumDate={getDateDaysAgo(0)}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldGroup>
  );
}
