import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldGroup } from '../../components/FieldGroup';
import { toggleItem } from '../../utils/toggleItem';

import { useField } from './useField';

/**
 * A choice among chips. It selects several if the field's value is an array.
 * @param {object} props
 * @param {(string | number)[]} props.options
 * @param {(option: string | number) => string} props.getLabel
 * @param {boolean} [props.isClearable] Pressing the selected option of a single choice clears it.
 */
export function ChipField({ control, name, label, hint, options, getLabel, isClearable = false }) {
  const { value, error, onChange } = useField(control, name);
  const isMultiple = Array.isArray(value);

  const selectOption = (option) => {
    if (isMultiple) onChange(toggleItem(value, option));
    else onChange(isClearable && option === value ? null : option);
  };

  return (
    <FieldGroup label={label} hint={hint} error={error}>
      <ChipRow role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={getLabel(option)}
            selected={isMultiple ? value.includes(option) : value === option}
            onPress={() => selectOption(option)}
          />
        ))}
      </ChipRow>
    </FieldGroup>
  );
}
