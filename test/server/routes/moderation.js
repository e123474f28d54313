import { findById, HttpError, paginate, requireModerator, requireUser } from '../http';

const FLAG_THRESHOLD = 3;

/** `state.flags` holds `{reportId, userId, reason}`. */
export function registerRoutes(router, state) {
  state.flags = [];
  state.suspendedUserIds = new Set();
  const lastActionsByReportId = new Map();

  function setStatus(report, status) {
    const venue = findById(state.venues, report.venueId);
    const countChange = (counted) => Number(status === counted) - Number(report.status === counted);
    venue.reportCount += countChange('visible');
    venue.underReviewCount += countChange('flagged');
    report.status = status;
  }

  function toQueueEntry(report) {
    const { id, name, address } = findById(state.venues, report.venueId);
    const countFlags = (reason) => state.flags.filter((flag) => flag.reportId === report.id && flag.reason === reason).length;
    return {
      report,
      venue: { id, name, address },
      reasons: { spam: countFlags('spam'), offensive: countFlags('offensive'), notDiningInfo: countFlags('not_dining_info') },
      isAuthorSuspended: state.suspendedUserIds.has(report.userId),
      lastAction: lastActionsByReportId.get(report.id) ?? null,
    };
  }

  router.post('/reports/:id/flag', (request, response) => {
    const user = requireUser(request);
    const report = findById(state.reports, request.params.id);
    if (report.userId === user.id) throw new HttpError(403, 'own_report');
    state.flags.push({ reportId: report.id, userId: user.id, reason: request.body.reason });
    const flags = state.flags.filter(({ reportId }) => reportId === report.id);
    report.flagCount = new Set(flags.map(({ userId }) => userId)).size;
    if (report.flagCount >= FLAG_THRESHOLD) setStatus(report, 'flagged');
    response.status(204).end();
  });

  router.get('/moderation/queue', (request, response) => {
    requireModerator(request);
    const { status, q = '' } = request.query;
    const reports = state.reports.filter((report) => report.status === status && report.comment.includes(q));
    response.json(paginate(reports.map(toQueueEntry), request.query));
  });

  for (const [action, status] of Object.entries({ hide: 'hidden', restore: 'visible' })) {
    router.post(`/moderation/:id/${action}`, (request, response) => {
      const moderatorName = requireModerator(request).displayName;
      const report = findById(state.reports, request.params.id);
      setStatus(report, status);
      lastActionsByReportId.set(report.id, { action, moderatorName, createdAt: new Date().toISOString() });
      response.json(report);
    });
  }

  router.put('/moderation/suspensions/:userId', (request, response) => {
    requireModerator(request);
    state.suspendedUserIds.add(request.params.userId);
    response.status(204).end();
  });

  router.delete('/moderation/suspensions/:userId', (request, response) => {
    requireModerator(request);
    state.suspendedUserIds.delete(request.params.userId);
    response.status(204).end();
  });
}
