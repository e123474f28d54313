import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Toggle } from '../../components/Toggle';
import { useFiltersStore } from '../../stores/filters';
import { useStyles } from '../../theme';
import { DEFAULT_FILTERS, RADIUS_OPTIONS_KM } from '../../utils/filters';
import { formatDistance } from '../../utils/format';
import { PRACTICE_ICONS } from '../../utils/practices';
import { toggleItem } from '../../utils/toggleItem';
import { DIETARY_TAGS, getSortedCuisines, MEAL_TYPES } from '../../utils/venueOptions';

import { FilterChipGroup } from './FilterChipGroup';
import { GuidanceFilter } from './GuidanceFilter';
import { SectionTitle } from './SectionTitle';

export function FiltersScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const { filters, updateFilters } = useFiltersStore();
  const [draft, setDraft] = useState(filters);
  const updateDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));

  function applyDraft() {
    updateFilters(draft);
    navigation.goBack();
  }

  const getToggleProps = (name) => ({
    value: draft[name],
    onValueChange: (value) => updateDraft({ [name]: value }),
  });

  const getChipGroupProps = (name) => ({
    selectedValues: draft[name],
    // Sorted, so that equal selections share a cache key.
    onPress: (value) => updateDraft({ [name]: toggleItem(draft[name], value).sort() }),
  });

  const cuisineOptions = getSortedCuisines(t, i18n.language).map((value) => ({
    value,
    label: t(`guidance.cuisine.${value}`),
  }));

  const footer = (
    <ButtonRow
      actions={[
        {
          variant: 'secondary',
          label: t('discover.filters.reset'),
          onPress: () => setDraft(DEFAULT_FILTERS),
        },
        { label: t('discover.filters.apply'), onPress: applyDraft },
      ]}
    />
  );

  return (
    <Screen
      header={<ScreenHeader leading="close" title={t('discover.filters.title')} />}
      footer={footer}
    >
      <GuidanceFilter
        value={draft.minGuidance}
        onChange={(minGuidance) => updateDraft({ minGuidance })}
      />
      <RowGroup title={t('discover.filters.show')}>
        <Toggle
          icon="clock-outline"
          label={t('discover.filters.openNow')}
          {...getToggleProps('openNow')}
        />
        <Toggle
          icon="comment-text-outline"
          label={t('discover.filters.hasReports')}
          {...getToggleProps('hasReports')}
        />
        {['dedicatedFryer', 'separatePrep'].map((name) => (
          <Toggle
            key={name}
            icon={PRACTICE_ICONS[name]}
            label={t(`guidance.practice.${name}`)}
            {...getToggleProps(name)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        {t('discover.filters.kitchenHint')}
      </AppText>
      <SectionTitle>{t('discover.filters.radius')}</SectionTitle>
      <SegmentedControl
        label={t('discover.filters.radius')}
        options={RADIUS_OPTIONS_KM.map((value) => ({ value, label: formatDistance(value * 1000) }))}
        value={draft.radius}
        onChange={(radius) => updateDraft({ radius })}
      />
      <FilterChipGroup
        title={t('discover.filters.diet')}
        options={DIETARY_TAGS.map((value) => ({ value, label: t(`guidance.diet.${value}`) }))}
        {...getChipGroupProps('diet')}
      />
      <FilterChipGroup
        title={t('discover.filters.meal')}
        options={MEAL_TYPES.map((value) => ({ value, label: t(`guidance.meal.${value}`) }))}
        {...getChipGroupProps('meal')}
      />
      <FilterChipGroup
        title={t('discover.filters.cuisine')}
        options={cuisineOptions}
        {...getChipGroupProps('cuisine')}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    hint: { marginTop: -spacing.xs, marginHorizontal: spacing.xs },
  });
