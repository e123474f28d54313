/** A stored user can be older than the end of the subscription, so `supporter` is not enough. */
export function hasSupporterStatus(user) {
  return Boolean(user?.supporter) && Date.parse(user.supporterUntil) > Date.now();
}

export function hasLapsedSubscription(user) {
  return Boolean(user?.supporterUntil) && !hasSupporterStatus(user);
}
