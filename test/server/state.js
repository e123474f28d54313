import { randomUUID } from 'node:crypto';

import { buildList, buildReport, buildUser, buildVenue } from './fixtures';
import { findById } from './http';

export function createState() {
  return {
    users: [],
    venues: [],
    reports: [],
    userIdsByToken: new Map(),
    codesByEmail: new Map(),
    recordIdsByClientKey: new Map(),
    listsByUserId: new Map(),
    /** Venue fields that the next report write applies. The server computes no guidance. */
    nextAggregates: null,
  };
}

function append(records, record) {
  records.push(record);
  return record;
}

export function addUser(state, overrides) {
  return append(state.users, buildUser(overrides));
}

export function createSession(state, user) {
  const token = randomUUID();
  state.userIdsByToken.set(token, user.id);
  return { token, user: { ...user } };
}

/** Returns the stored `{revision, items}` of a user, which starts with an empty Favourites. */
export function getLists(state, user) {
  if (!state.listsByUserId.has(user.id)) {
    const favourites = buildList({ id: user.id, name: 'Favourites', kind: 'favourites' });
    state.listsByUserId.set(user.id, { revision: 0, items: [favourites] });
  }
  return state.listsByUserId.get(user.id);
}

/** The functions with which a test arranges and inspects `state`. */
export function createStateHelpers(state) {
  return {
    addUser: (overrides) => addUser(state, overrides),
    addVenue: (overrides) => append(state.venues, buildVenue(overrides)),
    addReport: (overrides) => append(state.reports, buildReport(overrides)),
    updateVenue: (venueId, changes) => Object.assign(findById(state.venues, venueId), changes),
    createSession: (user) => createSession(state, user),
    expireSessions: () => state.userIdsByToken.clear(),
    getCode: (email) => state.codesByEmail.get(email),
    getLists: (user) => getLists(state, user).items,

    /** Stores a list as another device would, with a new revision. */
    addList(user, overrides) {
      const lists = getLists(state, user);
      lists.revision += 1;
      return append(lists.items, buildList(overrides));
    },

    setAggregatesAfterNextReport(aggregates) {
      state.nextAggregates = aggregates;
    },
  };
}
