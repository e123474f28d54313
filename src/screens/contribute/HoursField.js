import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/FieldGroup';
import { ALL_DAYS, formatOpeningPeriods, parseOpeningPeriods } from '../../utils/openingPeriods';

import { OpeningPeriodEditor } from './OpeningPeriodEditor';
import { useField } from './useField';

const WEEKDAYS = [0, 1, 2, 3, 4];

/** The first period starts with Monday to Friday, and a later one with the days that are left. */
function buildNextPeriod(periods) {
  const unusedDays = ALL_DAYS.filter((day) => periods.every(({ days }) => !days.includes(day)));
  return { days: periods.length === 0 ? WEEKDAYS : unusedDays, opens: '09:00', closes: '17:00' };
}

/** Edits `openingHours` as days and times. A value that is too complex is kept until it is replaced. */
export function HoursField({ control }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useField(control, 'openingHours');
  const [periods, setPeriods] = useState(() => parseOpeningPeriods(value));
  const label = t('contribute.hours.label');

  const updatePeriods = (newPeriods) => {
    setPeriods(newPeriods);
    onChange(formatOpeningPeriods(newPeriods));
  };

  if (!periods) {
    return (
      <FieldGroup label={label} hint={t('contribute.hours.listedHint')} error={error}>
        <AppText>{value}</AppText>
        <Button
          variant="outline"
          size="small"
          icon="pencil-outline"
          label={t('contribute.hours.replace')}
          onPress={() => updatePeriods([buildNextPeriod([])])}
        />
      </FieldGroup>
    );
  }

  return (
    <FieldGroup
      label={label}
      hint={periods.length > 0 ? t('contribute.hours.hint') : undefined}
      error={error}
    >
      {periods.map((period, index) => (
        <OpeningPeriodEditor
          key={index}
          period={period}
          onChange={(newPeriod) =>
            updatePeriods(periods.map((other) => (other === period ? newPeriod : other)))
          }
          onRemove={() => updatePeriods(periods.filter((other) => other !== period))}
        />
      ))}
      <Button
        variant="outline"
        size="small"
        icon="plus"
        label={periods.length > 0 ? t('contribute.hours.addMore') : t('contribute.hours.add')}
        onPress={() => updatePeriods([...periods, buildNextPeriod(periods)])}
      />
    </FieldGroup>
  );
}
