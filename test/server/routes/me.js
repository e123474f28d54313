import { findById, paginate, requireUser } from '../http';

export function registerRoutes(router, state) {
  router.get('/me', (request, response) => response.json(requireUser(request)));

  router.patch('/me', (request, response) =>
    response.json(Object.assign(requireUser(request), request.body)),
  );

  router.delete('/me', (request, response) => {
    state.users.splice(state.users.indexOf(requireUser(request)), 1);
    response.status(204).end();
  });

  router.get('/me/reports', (request, response) => {
    const user = requireUser(request);
    const reports = state.reports
      .filter(({ userId }) => userId === user.id)
      .map((report) => ({ ...report, venueName: findById(state.venues, report.venueId).name }));
    response.json(paginate(reports, request.query));
  });
}
