/** Thrown by a route to answer with the API's error format. */
export class HttpError extends Error {
  constructor(status, code, extras = {}) {
    super(`HTTP ${status} ${code}`);
    this.status = status;
    this.body = { code, message: `Test server message for ${code}.`, ...extras };
  }
}

export function requireUser(request) {
  if (!request.user) throw new HttpError(401, 'unauthorized');
  return request.user;
}

export function findById(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new HttpError(404, 'not_found');
  return record;
}

/** Returns one page of `items`. The cursor is an offset. */
export function paginate(items, { cursor = 0, limit = 10 }) {
  const end = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

export function requireModerator(request) {
  const user = requireUser(request);
  if (user.role !== 'moderator') throw new HttpError(403, 'forbidden');
  return user;
}
