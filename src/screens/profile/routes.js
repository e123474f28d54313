import { AboutScreen } from './AboutScreen';
import { BlockedContributorsScreen } from './BlockedContributorsScreen';
import { DataCreditsScreen } from './DataCreditsScreen';
import { GuidanceHelpScreen } from './GuidanceHelpScreen';
import { ProfileScreen } from './ProfileScreen';

export const tab = ProfileScreen;

export const routes = [
  { name: 'About', component: AboutScreen },
  { name: 'BlockedContributors', component: BlockedContributorsScreen },
  { name: 'DataCredits', component: DataCreditsScreen },
  { name: 'GuidanceHelp', component: GuidanceHelpScreen },
];
