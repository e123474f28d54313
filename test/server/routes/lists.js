import { HttpError, requireUser } from '../http';
import { getLists } from '../state';

const FREE_CUSTOM_LIST_LIMIT = 5;
const UPDATED_AT = '2026-01-05T12:00:00+00:00';

function serializeLists({ revision, items }) {
  return {
    revision,
    items: items.map((list, order) => ({ ...list, order, updatedAt: UPDATED_AT })),
  };
}

function needsSupporter(items, storedItems) {
  const findStored = (list) => storedItems.find(({ id }) => id === list.id);
  const customCount = items.filter(({ kind }) => kind === 'custom').length;
  return (
    (customCount > FREE_CUSTOM_LIST_LIMIT && !items.every(findStored)) ||
    items.some((list) => list.icon && list.icon !== findStored(list)?.icon)
  );
}

export function registerRoutes(router, state) {
  router.get('/lists', (request, response) =>
    response.json(serializeLists(getLists(state, requireUser(request)))),
  );

  router.put('/lists', (request, response) => {
    const user = requireUser(request);
    const lists = getLists(state, user);
    const { baseRevision, items } = request.body;
    if (baseRevision !== lists.revision) {
      throw new HttpError(409, 'stale_revision', { current: serializeLists(lists) });
    }
    if (!user.supporter && needsSupporter(items, lists.items)) {
      throw new HttpError(403, 'supporter_required');
    }
    response.json(serializeLists(Object.assign(lists, { revision: baseRevision + 1, items })));
  });
}
