const PLACES = [
  {
    name: 'Helsinki',
    region: 'Uusimaa',
    countryCode: 'FI',
    lat: 60.1699,
    lng: 24.9384,
    postalCode: '00100',
  },
  {
    name: 'Boston',
    region: 'Massachusetts',
    countryCode: 'US',
    lat: 42.3489,
    lng: -71.0465,
    postalCode: '02210',
  },
  { name: 'Rome', region: 'Lazio', countryCode: 'IT', lat: 41.8919, lng: 12.5113, postalCode: null },
];

export function registerRoutes(router) {
  router.get('/geo/search', ({ query: { q } }, response) => {
    const townMatches = PLACES.filter(({ name }) => name.toLowerCase().startsWith(q.toLowerCase()));
    response.json({
      items: [
        ...PLACES.filter(({ postalCode }) => postalCode === q),
        ...townMatches.map((place) => ({ ...place, postalCode: null })),
      ],
    });
  });
}
