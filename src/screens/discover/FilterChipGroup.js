import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useStyles } from '../../theme';

import { SectionTitle } from './SectionTitle';

/**
 * @param {object} props
 * @param {{value: unknown, label: string}[]} props.options
 * @param {unknown[]} props.selectedValues
 */
export function FilterChipGroup({ title, options, selectedValues, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <View role="group" aria-label={title} style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
