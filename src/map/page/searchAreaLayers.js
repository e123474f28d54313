const SOURCE = 'search-area';
const SEGMENT_COUNT = 128;
const METERS_PER_DEGREE = 111_195;

/** An equirectangular approximation, which is close enough for a radius of 50 km. */
function buildCircle({ lat, lng, radiusMeters }) {
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const lngRadius = Math.min(latRadius / Math.cos((lat * Math.PI) / 180), 180);
  const ring = Array.from({ length: SEGMENT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / SEGMENT_COUNT;
    return [lng + lngRadius * Math.cos(angle), lat + latRadius * Math.sin(angle)];
  });
  return [[...ring, ring[0]]];
}

export function buildSearchAreaSources({ searchArea }) {
  const coordinates = searchArea ? [buildCircle(searchArea)] : [];
  return { [SOURCE]: { type: 'geojson', data: { type: 'MultiPolygon', coordinates } } };
}

export function buildSearchAreaLayers({ appearance: { colors } }) {
  return [
    {
      id: 'search-area-fill',
      type: 'fill',
      source: SOURCE,
      paint: {
        'fill-color': colors.area,
        // At street zoom the area fills the view, and would only tint the whole map.
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 11, 0.07, 13, 0],
      },
    },
    {
      id: 'search-area-outline',
      type: 'line',
      source: SOURCE,
      paint: {
        'line-color': colors.area,
        'line-dasharray': [3, 2],
        'line-opacity': 0.55,
        'line-width': 1.5,
      },
    },
  ];
}
