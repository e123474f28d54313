import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/ScreenHeader';
import { useVenue } from '../../hooks/venues';

import { Assistant } from './Assistant';

export function AskVenueScreen({ route }) {
  const { t } = useTranslation();
  const { venueId } = route.params;
  const { data: venue } = useVenue(venueId);
  const title = venue ? t('ask.title', { venueName: venue.name }) : t('ask.titleWithoutName');
  return (
    <Assistant
      key={venueId}
      venueId={venueId}
      venue={venue}
      header={<ScreenHeader title={title} />}
    />
  );
}
