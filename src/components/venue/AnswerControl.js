import { useTranslation } from 'react-i18next';

import { FieldGroup } from '../FieldGroup';
import { SegmentedControl } from '../SegmentedControl';

const ANSWERS = ['yes', 'no', 'unsure'];

/**
 * A question with yes, no and unsure.
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} [props.hideLabel] Keeps the label for screen readers only.
 * @param {string} [props.hint]
 * @param {?('yes' | 'no' | 'unsure')} props.value Null selects nothing.
 * @param {(value: 'yes' | 'no' | 'unsure') => void} props.onChange
 */
export function AnswerControl({ label, hideLabel = false, hint, value, onChange }) {
  const { t } = useTranslation();
  const options = ANSWERS.map((answer) => ({
    value: answer,
    label: t(`guidance.answer.${answer}`),
  }));
  const control = (
    <SegmentedControl showCheck label={label} options={options} value={value} onChange={onChange} />
  );
  return hideLabel ? (
    control
  ) : (
    <FieldGroup label={label} hint={hint}>
      {control}
    </FieldGroup>
  );
}
