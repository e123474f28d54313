import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { FieldGroup } from '../../components/FieldGroup';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNeighboringVenues } from '../../hooks/useNeighboringVenues';
import { useStyles } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { formatDistance } from '../../utils/format';

import { useField } from './useField';

/** Picks the other listing of `venue` among the venues around it. */
export function DuplicateOfField({ control, venue }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { value: selectedVenue, error, onChange } = useField(control, 'duplicateOf');
  const [name, setName] = useState('');
  const query = useNeighboringVenues(venue, useDebouncedValue(name.trim()));
  const label = t('contribute.correction.duplicateOf');
  const results = query.data ?? [];
  const isSelectionListed = !selectedVenue || results.some(({ id }) => id === selectedVenue.id);
  const candidates = isSelectionListed ? results : [selectedVenue, ...results];

  return (
    <FieldGroup label={label} error={error}>
      <SearchField
        hideLabel
        label={t('contribute.search.label')}
        placeholder={t('contribute.search.label')}
        value={name}
        onChangeText={setName}
      />
      <View role="radiogroup" aria-label={label}>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.id}
            role="radio"
            title={candidate.name}
            subtitle={[candidate.address, formatDistance(candidate.distanceMeters)]
              .filter(Boolean)
              .join(' · ')}
            checked={candidate.id === selectedVenue?.id}
            onPress={() => onChange(candidate)}
            style={styles.row}
          />
        ))}
      </View>
      {query.isPending && <Skeleton height={120} />}
      {query.error && (
        <ErrorState message={getErrorMessage(query.error, t)} onRetry={query.refetch} />
      )}
      {query.data?.length === 0 && (
        <AppText color="textMuted">{t('contribute.correction.noNeighbors')}</AppText>
      )}
    </FieldGroup>
  );
}

const createStyles = () => StyleSheet.create({ row: { paddingHorizontal: 0 } });
