import { toPin } from '../../../src/map/pins';
import { getDistanceMeters } from '../../../src/utils/coordinates';
import { toVenueSummary } from '../fixtures';
import { paginate } from '../http';

const SUGGESTION_RADIUS_KM = 2;
const SUGGESTION_COUNT = 3;

/** Only the filters that the tests need a result from; the rest are checked as requests. */
function matchesQuery(venue, { q = '', minGuidance, openNow }) {
  return (
    !venue.isClosed &&
    venue.name.toLowerCase().includes(q.toLowerCase()) &&
    (minGuidance !== 'dedicated' || venue.guidance === 'dedicated') &&
    (!openNow || venue.openState === 'open')
  );
}

function findNearest(venues, query, radiusKm) {
  const origin = { lat: Number(query.lat), lng: Number(query.lng) };
  return venues
    .filter((venue) => matchesQuery(venue, query))
    .map((venue) => ({
      ...toVenueSummary(venue),
      distanceMeters: Math.round(getDistanceMeters(origin, venue)),
    }))
    .filter((venue) => venue.distanceMeters <= radiusKm * 1000)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function registerRoutes(router, state) {
  router.get('/venues', ({ query }, response) => {
    const venues = findNearest(state.venues, query, query.radius ?? 5);
    response.json(paginate(venues, { limit: 50, ...query }));
  });

  router.get('/venues/pins', ({ query }, response) => {
    const isInBounds = ({ lat, lng }) =>
      lat >= query.south && lat <= query.north && lng >= query.west && lng <= query.east;
    const venues = state.venues.filter((venue) => isInBounds(venue) && matchesQuery(venue, query));
    response.json({ items: venues.map(toPin), clusters: [] });
  });

  router.get('/venues/suggestions', ({ query }, response) => {
    const venues = findNearest(state.venues, query, SUGGESTION_RADIUS_KM);
    response.json({ items: venues.slice(0, SUGGESTION_COUNT) });
  });
}
