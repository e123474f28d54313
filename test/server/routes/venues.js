import { buildVenue, toVenueSummary } from '../fixtures';
import { findById, HttpError, paginate, requireUser } from '../http';

function findVisibleReports(state, venueId) {
  return state.reports
    .filter((report) => report.venueId === venueId && report.status === 'visible')
    .sort((first, second) => second.visitDate.localeCompare(first.visitDate));
}

/** Only an identical name is a duplicate here; the similarity rule belongs to the real server. */
function rejectDuplicate(state, name) {
  const matches = state.venues
    .filter((venue) => venue.name === name)
    .map((venue) => ({ ...toVenueSummary(venue), distanceMeters: 20 }));
  if (matches.length > 0) throw new HttpError(409, 'duplicate_venue', { matches });
}

export function registerRoutes(router, state) {
  router.post('/venues', (request, response) => {
    const user = requireUser(request);
    const { clientKey, ...fields } = request.body;
    const existingId = state.recordIdsByClientKey.get(clientKey);
    if (existingId) return response.json(findById(state.venues, existingId));

    rejectDuplicate(state, fields.name);
    const venue = buildVenue({ ...fields, address: fields.address ?? '', createdBy: user.id });
    state.venues.push(venue);
    state.recordIdsByClientKey.set(clientKey, venue.id);
    return response.status(201).json(venue);
  });

  router.patch('/venues/:id', (request, response) => {
    const user = requireUser(request);
    const venue = findById(state.venues, request.params.id);
    const hasOtherReporter = state.reports.some(
      (report) => report.venueId === venue.id && report.userId !== user.id,
    );
    if (venue.createdBy !== user.id || hasOtherReporter) throw new HttpError(403, 'forbidden');
    if (request.body.name !== venue.name) rejectDuplicate(state, request.body.name);
    response.json(Object.assign(venue, request.body));
  });

  router.post('/venues/lookup', ({ body }, response) => {
    const items = state.venues
      .filter(({ id }) => body.ids.includes(id))
      .map((venue) => ({
        requestedId: venue.id,
        venue,
        reports: paginate(body.reportLimit ? findVisibleReports(state, venue.id) : [], {
          limit: body.reportLimit,
        }),
      }));
    response.json({ items });
  });

  router.get('/venues/:id', ({ params }, response, next) => {
    // Paths such as /venues/pins belong to other route files.
    const venue = state.venues.find(({ id }) => id === params.id);
    return venue ? response.json(venue) : next();
  });

  router.get('/venues/:id/reports', ({ params, query }, response) =>
    response.json(paginate(findVisibleReports(state, findById(state.venues, params.id).id), query)),
  );
}
