import { MapPointPicker } from './MapPointPicker';
import { VenueFormScreen } from './VenueFormScreen';

/** Params: `name` to search for and `experience` (see finishVenueFlow); or a queued `submissionKey`. */
export function AddVenueScreen({ navigation, route }) {
  const { params = {} } = route;
  return params.submissionKey ? (
    <VenueFormScreen navigation={navigation} route={route} />
  ) : (
    <MapPointPicker navigation={navigation} params={params} />
  );
}
