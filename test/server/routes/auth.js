import { randomInt } from 'node:crypto';

import { HttpError, requireUser } from '../http';
import { addUser, createSession } from '../state';

const normalizeEmail = (email) => email.trim().toLowerCase();

export function registerRoutes(router, state) {
  router.post('/auth/request-code', ({ body }, response) => {
    state.codesByEmail.set(normalizeEmail(body.email), String(randomInt(1e6)).padStart(6, '0'));
    response.status(204).end();
  });

  router.post('/auth/verify', ({ body }, response) => {
    const email = normalizeEmail(body.email);
    if (body.code !== state.codesByEmail.get(email)) throw new HttpError(400, 'invalid_code');
    state.codesByEmail.delete(email);

    const user =
      state.users.find(({ authId }) => authId === email) ??
      addUser(state, { authId: email, disclaimerAcceptedAt: body.disclaimerAcceptedAt ?? null });
    response.json(createSession(state, user));
  });

  router.post('/auth/logout', (request, response) => {
    requireUser(request);
    state.userIdsByToken.delete(request.token);
    response.status(204).end();
  });
}
