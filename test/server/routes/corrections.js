import { buildCorrection, toVenueSummary } from '../fixtures';
import { findById, HttpError, paginate, requireModerator, requireUser } from '../http';

/** `state.corrections` holds the results of `buildCorrection`. Applying one changes no venue. */
export function registerRoutes(router, state) {
  state.corrections = [];
  const findVenue = (venueId) => toVenueSummary(findById(state.venues, venueId));

  router.post('/venues/:id/corrections', (request, response) => {
    requireUser(request);
    const { clientKey, duplicateOfId, ...fields } = request.body;
    const existingId = state.recordIdsByClientKey.get(`correction:${clientKey}`);
    if (existingId) return response.json(findById(state.corrections, existingId));

    const correction = buildCorrection({
      ...fields,
      venue: findVenue(request.params.id),
      duplicateOf: duplicateOfId ? findVenue(duplicateOfId) : null,
    });
    state.corrections.push(correction);
    state.recordIdsByClientKey.set(`correction:${clientKey}`, correction.id);
    return response.status(201).json(correction);
  });

  router.get('/moderation/corrections', (request, response) => {
    requireModerator(request);
    response.json(paginate(state.corrections.filter(({ status }) => status === 'open'), request.query));
  });

  for (const [action, status] of Object.entries({ apply: 'applied', dismiss: 'dismissed' })) {
    router.post(`/moderation/corrections/:id/${action}`, (request, response) => {
      requireModerator(request);
      const correction = findById(state.corrections, request.params.id);
      if (correction.status !== 'open') throw new HttpError(409, 'already_resolved');
      response.json(Object.assign(correction, { status }));
    });
  }
}
