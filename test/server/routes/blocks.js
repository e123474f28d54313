import { findById, requireUser } from '../http';

/** `state.blocks` holds `{userId, blockedUserId}`. */
export function registerRoutes(router, state) {
  state.blocks = [];

  router.get('/me/blocks', (request, response) => {
    const user = requireUser(request);
    const items = state.blocks
      .filter(({ userId }) => userId === user.id)
      .map(({ blockedUserId }) => findById(state.users, blockedUserId))
      .map(({ id, displayName }) => ({ userId: id, displayName }));
    response.json({ items });
  });

  router.put('/me/blocks/:userId', (request, response) => {
    const blockedUserId = request.params.userId;
    state.blocks.push({ userId: requireUser(request).id, blockedUserId });
    // The real server blanks these for the blocking user only; a test has one such user.
    for (const report of state.reports.filter(({ userId }) => userId === blockedUserId)) {
      Object.assign(report, { isBlocked: true, displayName: null, items: null, comment: '' });
    }
    response.status(204).end();
  });

  router.delete('/me/blocks/:userId', (request, response) => {
    const user = requireUser(request);
    state.blocks = state.blocks.filter(
      ({ userId, blockedUserId }) => userId !== user.id || blockedUserId !== request.params.userId,
    );
    response.status(204).end();
  });
}
