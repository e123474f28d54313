/**
 * List edits are stored as operations and replayed on the server's state. Replaying a sequence on
 * a state that already contains it changes nothing, so a lost response cannot duplicate an edit.
 *
 * @typedef {{id: string, name: string, kind: 'favourites' | 'custom', icon: string | null,
 *   venueIds: string[]}} List
 * @typedef {{type: 'create', listId: string, name: string, icon: string | null}
 *   | {type: 'edit', listId: string, changes: {name?: string, icon?: string | null}}
 *   | {type: 'delete', listId: string}
 *   | {type: 'addVenue', listId: string, venueId: string, index?: number}
 *   | {type: 'removeVenue', listId: string, venueId: string}
 *   | {type: 'reorder', listIds: string[]}} ListOperation
 */

export const FREE_CUSTOM_LIST_LIMIT = 5;
export const MAX_CUSTOM_LISTS = 199;
export const MAX_VENUES_PER_LIST = 500;

function updateList(lists, listId, getChanges) {
  return lists.map((list) => (list.id === listId ? { ...list, ...getChanges(list) } : list));
}

const REDUCERS = {
  create: (lists, { listId, name, icon }) =>
    lists.some(({ id }) => id === listId)
      ? lists
      : [...lists, { id: listId, name, kind: 'custom', icon, venueIds: [] }],

  edit: (lists, { listId, changes }) => updateList(lists, listId, () => changes),

  delete: (lists, { listId }) => lists.filter(({ id }) => id !== listId),

  addVenue: (lists, { listId, venueId, index = 0 }) =>
    updateList(lists, listId, ({ venueIds }) =>
      venueIds.includes(venueId) || venueIds.length >= MAX_VENUES_PER_LIST
        ? {}
        : { venueIds: [...venueIds.slice(0, index), venueId, ...venueIds.slice(index)] },
    ),

  removeVenue: (lists, { listId, venueId }) =>
    updateList(lists, listId, ({ venueIds }) => ({
      venueIds: venueIds.filter((id) => id !== venueId),
    })),

  // Lists that the operation does not name, such as another device's new ones, go last.
  reorder: (lists, { listIds }) => [
    ...listIds.flatMap((listId) => lists.filter(({ id }) => id === listId)),
    ...lists.filter(({ id }) => !listIds.includes(id)),
  ],
};

/**
 * @param {List[]} lists
 * @param {ListOperation[]} operations
 * @returns {List[]}
 */
export function applyOperations(lists, operations) {
  return operations.reduce((state, operation) => REDUCERS[operation.type](state, operation), lists);
}

export function countCustomLists(lists) {
  return lists.filter(({ kind }) => kind === 'custom').length;
}

/** Leaves out the new lists that would raise the number of custom lists above `limit`. */
export function limitNewLists(lists, confirmedLists, limit) {
  const confirmedIds = new Set(confirmedLists.map(({ id }) => id));
  const newLists = lists.filter(({ id }) => !confirmedIds.has(id));
  const availableCount = Math.max(limit - (countCustomLists(lists) - newLists.length), 0);
  const excessLists = newLists.slice(availableCount);
  return lists.filter((list) => !excessLists.includes(list));
}

/** Replaces each icon that the server has not confirmed with the confirmed one, or with none. */
export function revertNewIcons(lists, confirmedLists) {
  const confirmedIcons = new Map(confirmedLists.map(({ id, icon }) => [id, icon]));
  return lists.map((list) => ({
    ...list,
    icon: list.icon && (confirmedIcons.get(list.id) ?? null),
  }));
}
