const EARTH_RADIUS_METERS = 6371008.8;
/** Four decimal places resolve about 11 m. */
const COORDINATE_SCALE = 1e4;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the equivalent longitude in [-180, 180]. */
export function wrapLongitude(lng) {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Brings bounds into the valid ranges. In the result, `west > east` crosses the antimeridian. */
export function wrapBounds({ west, south, east, north }) {
  const spansWorld = east - west >= 360;
  return {
    west: spansWorld ? -180 : wrapLongitude(west),
    south: Math.max(south, -90),
    east: spansWorld ? 180 : wrapLongitude(east),
    north: Math.min(north, 90),
  };
}

/**
 * Expands wrapped bounds outwards to a grid of about half their size, so that a small pan gives the
 * same result and needs no new request.
 */
export function snapBounds({ west, south, east, north }) {
  const unwrappedEast = east < west ? east + 360 : east;
  const getStep = (span) => 2 ** Math.floor(Math.log2(Math.max(span, 1e-4) / 2));
  const lngStep = getStep(unwrappedEast - west);
  const latStep = getStep(north - south);
  return wrapBounds({
    west: Math.floor(west / lngStep) * lngStep,
    south: Math.floor(south / latStep) * latStep,
    east: Math.ceil(unwrappedEast / lngStep) * lngStep,
    north: Math.ceil(north / latStep) * latStep,
  });
}

/** Drops the precision that a search does not need, which also keeps its cache key stable. */
export function roundCoordinates({ lat, lng }) {
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lng: Math.round(lng * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
