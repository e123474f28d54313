import { Chip } from '../../components/Chip';

import { ChipRow } from './ChipRow';
import { FieldGroup } from './FieldGroup';
import { toggleItem } from './toggleItem';
import { useField } from './useField';

/**
 * A choice among chips. It selects several if the field's value is an array.
 * @param {object} props
 * @param {string[]} props.options
 * @param {(option: string) => string} props.getLabel
 */
export function ChipField({ control, name, label, hint, options, getLabel }) {
  const { value, error, onChange } = useField(control, name);
  const isMultiple = Array.isArray(value);
  return (
    <FieldGroup label={label} hint={hint} error={error}>
      <ChipRow role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={getLabel(option)}
            selected={isMultiple ? value.includes(option) : value === option}
            onPress={() => onChange(isMultiple ? toggleItem(value, option) : option)}
          />
        ))}
      </ChipRow>
    </FieldGroup>
  );
}
