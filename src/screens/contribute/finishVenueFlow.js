import { CommonActions } from '@react-navigation/native';

import { clearNotedAnswers } from '../../stores/assistant';

const FLOW_ROUTE_NAMES = ['ChooseVenue', 'AddVenue', 'VenueForm'];

/**
 * Replaces the screens on which the diner chose or added a venue with that venue.
 * @param {object} navigation
 * @param {{venueId?: string, queuedVenueKey?: string, venueName: string}} target A queued venue has
 *   no detail screen yet.
 * @param {{prefill?: object}} [experience] Set if the diner set out to add an experience, whose form
 *   then opens on top.
 */
export function finishVenueFlow(navigation, target, experience) {
  // The prefill came from the Ask tab's draft, whose answers the next venue must not inherit.
  if (experience?.prefill) clearNotedAnswers(null);

  navigation.dispatch((state) => {
    const routes = [
      ...state.routes.filter(({ name }) => !FLOW_ROUTE_NAMES.includes(name)),
      target.venueId && { name: 'VenueDetail', params: { venueId: target.venueId } },
      experience && { name: 'AddExperience', params: { ...target, ...experience } },
    ].filter(Boolean);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
