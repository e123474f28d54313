import { buildSubscription } from '../fixtures';
import { HttpError, requireUser } from '../http';

export function registerRoutes(router) {
  router.post('/billing/verify', (request, response) => {
    const user = requireUser(request);
    const dayCount = {
      [`fake:active:${user.id}`]: 30,
      [`fake:expired:${user.id}`]: -1,
    }[request.body.receipt];
    if (!dayCount) throw new HttpError(400, 'invalid_receipt');
    response.json(Object.assign(user, buildSubscription(dayCount)));
  });
}
