import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNearbyPoints } from '../../hooks/useNearbyPoints';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';

import { NameSearch } from './NameSearch';
import { PlaceResults } from './PlaceResults';
import { finishVenueFlow } from './finishVenueFlow';

/** The first step of Add Venue: pick a map point, or go on to enter the details. */
export function MapPointPicker({ navigation, params: { experience, name: initialName = '' } }) {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const [name, setName] = useState(initialName);
  const query = useNearbyPoints(origin, useDebouncedValue(name.trim()));

  const openForm = (prefill) => navigation.navigate('VenueForm', { prefill, experience });
  const selectPoint = (point) => {
    if (point.venueId)
      finishVenueFlow(navigation, { venueId: point.venueId, venueName: point.name }, experience);
    else openForm(point);
  };

  return (
    <Screen
      header={<ScreenHeader leading="close" title={t('contribute.venue.title')} />}
      footer={
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('contribute.points.manual')}
          onPress={() => openForm({ name: name.trim() })}
        />
      }
    >
      <PageTitle
        title={t('contribute.points.heading')}
        subtitle={t('contribute.points.subheading')}
      />
      <NameSearch value={name} onChange={setName} />
      <PlaceResults
        places={query.data}
        query={query}
        emptyMessage={t('contribute.points.empty')}
        onSelect={selectPoint}
      />
      {query.data?.length > 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('contribute.points.credit')}
        </AppText>
      )}
    </Screen>
  );
}
