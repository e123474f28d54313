import { MyReportsScreen } from './MyReportsScreen';
import { VenueDetailScreen } from './VenueDetailScreen';
import { VenueReportsScreen } from './VenueReportsScreen';

export const routes = [
  { name: 'VenueDetail', component: VenueDetailScreen },
  { name: 'VenueReports', component: VenueReportsScreen },
  { name: 'MyReports', component: MyReportsScreen },
];
