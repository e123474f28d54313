import * as ask from '../screens/ask/routes';
import * as auth from '../screens/auth/routes';
import * as contribute from '../screens/contribute/routes';
import * as discover from '../screens/discover/routes';
import * as moderation from '../screens/moderation/routes';
import * as profile from '../screens/profile/routes';
import * as queue from '../screens/queue/routes';
import * as saved from '../screens/saved/routes';
import * as supporter from '../screens/supporter/routes';
import * as venue from '../screens/venue/routes';

const AREAS = [
  ask,
  auth,
  contribute,
  discover,
  moderation,
  profile,
  queue,
  saved,
  supporter,
  venue,
];

/** The screens of the root stack, as props of Stack.Screen. */
export const STACK_ROUTES = AREAS.flatMap((area) => area.routes);

export const TAB_ROUTES = [
  { name: 'Discover', component: discover.tab, icon: 'map-marker-radius-outline' },
  { name: 'Saved', component: saved.tab, icon: 'heart-outline' },
  { name: 'Ask', component: ask.tab, icon: 'message-question-outline' },
  { name: 'Profile', component: profile.tab, icon: 'account-outline' },
];
