import { useSessionStore } from './session';

// The action that a guest started. Route params cannot hold a function.
let pendingAction = null;

export function setPendingAction(action) {
  pendingAction = action;
}

export function hasPendingAction() {
  return pendingAction !== null;
}

/** Runs the pending action if the user has signed in, and otherwise discards it. */
export function settlePendingAction() {
  const action = pendingAction;
  pendingAction = null;
  if (useSessionStore.getState().user) action?.();
}
