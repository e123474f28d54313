import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';

import { SectionTitle } from './SectionTitle';

/**
 * @param {object} props
 * @param {{value: unknown, label: string}[]} props.options
 * @param {unknown[]} props.selectedValues
 */
export function FilterChipGroup({ title, options, selectedValues, onPress }) {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ChipRow role="group" aria-label={title}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </ChipRow>
    </>
  );
}
