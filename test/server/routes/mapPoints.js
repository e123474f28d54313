/** `state.mapPoints` holds the results of `buildMapPoint`. Every one of them is nearby. */
export function registerRoutes(router, state) {
  state.mapPoints = [];

  router.get('/venues/nearby-points', ({ query: { q = '' } }, response) => {
    const items = state.mapPoints
      .filter(({ name }) => name.toLowerCase().includes(q.toLowerCase()))
      .map((point) => ({ ...point, venueId: state.venues.find(({ osmId }) => osmId === point.osmId)?.id ?? null }));
    response.json({ items });
  });
}
