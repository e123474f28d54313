import { useTranslation } from 'react-i18next';

import { describePlace } from '../utils/places';

import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

/** Results of the place search, each with its region and country. */
export function PlaceList({ title, places, onSelect }) {
  const { i18n } = useTranslation();
  return (
    <RowGroup title={title}>
      {places.map((place) => {
        const { key, ...text } = describePlace(place, i18n.language);
        return (
          <ListRow
            key={key}
            {...text}
            icon={place.postalCode ? 'mailbox-outline' : 'city-variant-outline'}
            onPress={() => onSelect(place)}
          />
        );
      })}
    </RowGroup>
  );
}
