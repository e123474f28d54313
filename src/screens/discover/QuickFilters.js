import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { useFiltersStore } from '../../stores/filters';
import { useStyles, useTheme } from '../../theme';
import { NO_ATTRIBUTE_FILTERS } from '../../utils/filters';
import { playSelectionHaptic } from '../../utils/haptics';
import { PRACTICE_ICONS } from '../../utils/practices';

export function QuickFilters() {
  const { t } = useTranslation();
  const { guidance } = useTheme();
  const styles = useStyles(createStyles);
  const { filters, updateFilters } = useFiltersStore();

  const chips = [
    { name: 'openNow', icon: 'clock-outline', label: t('discover.filters.openNow') },
    {
      name: 'minGuidance',
      activeValue: 'dedicated',
      icon: guidance.dedicated.icon,
      label: t('discover.filters.dedicated'),
    },
    ...['dedicatedFryer', 'separatePrep'].map((name) => ({
      name,
      icon: PRACTICE_ICONS[name],
      label: t(`guidance.practice.${name}`),
    })),
    { name: 'hasReports', icon: 'comment-text-outline', label: t('discover.filters.hasReports') },
  ];

  function toggleFilter(name, activeValue) {
    playSelectionHaptic();
    const isActive = filters[name] === activeValue;
    updateFilters({ [name]: isActive ? NO_ATTRIBUTE_FILTERS[name] : activeValue });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ name, activeValue = true, icon, label }) => (
        <Chip
          key={name}
          raised
          icon={icon}
          label={label}
          selected={filters[name] === activeValue}
          onPress={() => toggleFilter(name, activeValue)}
        />
      ))}
    </ScrollView>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: 10 },
  });
