import { useTranslation } from 'react-i18next';

import { MAX_QUERY_LENGTH } from '../utils/places';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** A search box with a button that clears it. Takes the props of TextField. */
export function SearchField({ value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      round
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('discover.search.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
