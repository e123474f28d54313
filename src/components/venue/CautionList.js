import { useTranslation } from 'react-i18next';

import { formatDate } from '../../utils/format';

import { IconLabel } from './IconLabel';

/** @param {{cautions: import('../../api/schema').components['schemas']['Venue']['cautions']}} props */
export function CautionList({ cautions }) {
  const { t } = useTranslation();
  return cautions.map(({ kind, lastVisitDate }) => (
    <IconLabel
      key={kind}
      icon="alert-circle-outline"
      tone="danger"
      label={t(`guidance.caution.${kind}`, {
        month: lastVisitDate && formatDate(lastVisitDate, { month: 'long' }),
      })}
    />
  ));
}
