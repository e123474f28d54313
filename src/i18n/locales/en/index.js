import ask from './ask.json';
import auth from './auth.json';
import common from './common.json';
import contribute from './contribute.json';
import discover from './discover.json';
import errors from './errors.json';
import guidance from './guidance.json';
import moderation from './moderation.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import queue from './queue.json';
import saved from './saved.json';
import supporter from './supporter.json';
import venue from './venue.json';

export const en = {
  ask,
  auth,
  common,
  contribute,
  discover,
  errors,
  guidance,
  moderation,
  onboarding,
  profile,
  queue,
  saved,
  supporter,
  venue,
};
