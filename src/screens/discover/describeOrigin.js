import { formatDistance } from '../../utils/format';

/** Returns "Within 5 km of you", or its equivalent for a place or an area of the map. */
export function describeOrigin({ source, label }, radiusKm, t) {
  return t(`discover.origin.${source}`, {
    distance: formatDistance(radiusKm * 1000),
    place: label,
  });
}
