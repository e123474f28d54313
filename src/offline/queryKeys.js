/** Arrays are prefixes, to which a query appends its parameters. */
export const queryKeys = {
  venue: (venueId) => ['venue', venueId],
  venueReports: (venueId) => ['venueReports', venueId],
  report: (reportId) => ['report', reportId],
  myReports: ['myReports'],
  savedVenues: ['savedVenues'],
  venueSearch: ['venueSearch'],
  venuePins: ['venuePins'],
  venueSuggestions: ['venueSuggestions'],
  nearbyPoints: ['nearbyPoints'],
};
