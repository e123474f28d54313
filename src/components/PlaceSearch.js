import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { useSelectPlace } from '../hooks/useSelectPlace';
import { useStyles } from '../theme';
import { getErrorMessage } from '../utils/errors';
import { isLikelyPostalCode } from '../utils/places';

import { Banner } from './Banner';
import { PlaceList } from './PlaceList';
import { SearchField } from './SearchField';
import { SkeletonList } from './SkeletonList';

/**
 * A field for a town or postal code with its results. The chosen place becomes the search origin.
 *
 * @param {object} props
 * @param {(place: object) => void} props.onSelect
 * @param {import('react').ReactNode} [props.children] Shown while the field is empty.
 */
export function PlaceSearch({ onSelect, autoFocus, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const selectPlace = useSelectPlace();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const { places, error, isPending, isPlaceholderData, refetch } = usePlaceSearch(query);
  const isCurrent = query === text.trim() && !isPending && !isPlaceholderData;

  function handleSelect(place) {
    selectPlace(place);
    onSelect(place);
  }

  function selectFirstPlace() {
    if (isCurrent && places.length > 0) handleSelect(places[0]);
  }

  function renderResults() {
    if (text.trim() === '') return children;
    if (query !== '' && places.length > 0) {
      return <PlaceList places={places} onSelect={handleSelect} />;
    }
    if (!isCurrent) return <SkeletonList count={2} />;
    if (error) {
      return (
        <Banner
          tone="danger"
          icon="refresh"
          title={t('common.retry')}
          message={getErrorMessage(error, t)}
          onPress={() => refetch()}
        />
      );
    }
    return (
      <Banner
        icon="map-marker-question-outline"
        message={
          isLikelyPostalCode(query)
            ? t('discover.places.unknownPostalCode')
            : t('discover.places.unknownTown')
        }
      />
    );
  }

  return (
    <View style={styles.container}>
      <SearchField
        label={t('discover.places.label')}
        autoFocus={autoFocus}
        value={text}
        onChangeText={setText}
        onSubmitEditing={selectFirstPlace}
      />
      {renderResults()}
    </View>
  );
}

const createStyles = ({ spacing }) => StyleSheet.create({ container: { gap: spacing.ms } });
