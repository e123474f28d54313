import { useTranslation } from 'react-i18next';

import { useVenue } from '../../hooks/venues';

import { CorrectionForm } from './CorrectionForm';
import { PendingFormScreen } from './PendingFormScreen';
import { useFirstValue } from './useFirstValue';

export function SuggestCorrectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useVenue(route.params.venueId);
  const venue = useFirstValue(query.data);
  return venue ? (
    <CorrectionForm navigation={navigation} venue={venue} />
  ) : (
    <PendingFormScreen title={t('contribute.correction.title')} query={query} />
  );
}
