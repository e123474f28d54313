import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/PageTitle';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useQueuedVenues } from '../../hooks/submissions';
import { useCachedVenueSearch } from '../../hooks/useCachedVenueSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useVenueSearch } from '../../hooks/useVenueSearch';

import { NameSearch } from './NameSearch';
import { PlaceResults } from './PlaceResults';
import { finishVenueFlow } from './finishVenueFlow';

/** Picks the venue of a new experience. Params: `prefill`, which it passes on to the form. */
export function ChooseVenueScreen({ navigation, route }) {
  const experience = { prefill: route.params?.prefill };
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const [name, setName] = useState('');
  const q = useDebouncedValue(name.trim());
  const query = useVenueSearch({ q });
  const cachedVenues = useCachedVenueSearch(q);
  const isUsingCache = !query.data && (!origin || query.isError) && cachedVenues.length > 0;
  const queuedVenues = useQueuedVenues();

  const openForm = (target) => finishVenueFlow(navigation, target, experience);

  return (
    <Screen
      header={<ScreenHeader leading="close" title={t('contribute.report.title')} />}
      footer={
        <Button
          variant="secondary"
          icon="map-marker-plus-outline"
          label={t('contribute.choose.addVenue')}
          onPress={() => navigation.navigate('AddVenue', { name, experience })}
        />
      }
    >
      <PageTitle title={t('contribute.choose.heading')} />
      <NameSearch value={name} onChange={setName} />
      {queuedVenues.length > 0 && (
        <RowGroup>
          {queuedVenues.map(({ key, venueName }) => (
            <ListRow
              key={key}
              icon="clock-outline"
              title={venueName}
              subtitle={t('contribute.choose.queued')}
              onPress={() => openForm({ queuedVenueKey: key, venueName })}
            />
          ))}
        </RowGroup>
      )}
      <PlaceResults
        title={isUsingCache ? t('contribute.choose.cached') : undefined}
        places={isUsingCache ? cachedVenues : query.venues}
        query={query}
        emptyMessage={t('contribute.choose.empty')}
        onSelect={(venue) => openForm({ venueId: venue.id, venueName: venue.name })}
      />
    </Screen>
  );
}
