import * as Linking from 'expo-linking';

/** crumbwise://venues/:venueId opens that venue above the tabs. */
export const linking = {
  prefixes: ['crumbwise://', Linking.createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: { VenueDetail: 'venues/:venueId' },
  },
};
