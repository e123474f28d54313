import { buildReport } from '../fixtures';
import { findById, HttpError, requireUser } from '../http';

function applyNextAggregates(state, venueId) {
  Object.assign(findById(state.venues, venueId), state.nextAggregates);
  state.nextAggregates = null;
}

function rejectDuplicate(state, { id, userId, venueId, visitDate }) {
  const duplicate = state.reports.find(
    (other) =>
      other.id !== id &&
      other.userId === userId &&
      other.venueId === venueId &&
      other.visitDate === visitDate,
  );
  if (duplicate) throw new HttpError(409, 'duplicate_report', { reportId: duplicate.id });
}

function findOwnReport(state, request) {
  const user = requireUser(request);
  const report = findById(state.reports, request.params.id);
  if (report.userId !== user.id) throw new HttpError(403, 'forbidden');
  return report;
}

export function registerRoutes(router, state) {
  router.post('/reports', (request, response) => {
    const user = requireUser(request);
    const { clientKey, utcOffsetMinutes, ...fields } = request.body;
    const existingId = state.recordIdsByClientKey.get(clientKey);
    if (existingId) {
      const existing = state.reports.find(({ id }) => id === existingId);
      if (!existing) throw new HttpError(410, 'report_deleted');
      return response.json(existing);
    }

    if (findById(state.venues, fields.venueId).isClosed) throw new HttpError(409, 'venue_closed');
    const report = buildReport({ ...fields, userId: user.id, displayName: user.displayName });
    rejectDuplicate(state, report);
    state.reports.push(report);
    state.recordIdsByClientKey.set(clientKey, report.id);
    applyNextAggregates(state, report.venueId);
    return response.status(201).json(report);
  });

  router.get('/reports/:id', (request, response) => response.json(findOwnReport(state, request)));

  router.patch('/reports/:id', (request, response) => {
    const report = findOwnReport(state, request);
    const { utcOffsetMinutes, ...changes } = request.body;
    rejectDuplicate(state, { ...report, ...changes });
    applyNextAggregates(state, report.venueId);
    response.json(Object.assign(report, changes));
  });

  router.delete('/reports/:id', (request, response) => {
    const report = findOwnReport(state, request);
    state.reports.splice(state.reports.indexOf(report), 1);
    applyNextAggregates(state, report.venueId);
    response.status(204).end();
  });
}
